import { getEntryFields } from '../../domain/calendarEntries';
import { playSuccessHaptic } from '../../services/haptics';
import { useRecordActions } from '../../stores/recordHooks';
import { useToast } from '../../stores/useToast';
import type { OutfitPlan } from '../../types/records';

/** Returns a function that turns a plan into a wear log on the plan's date, with Undo. */
export function useConfirmPlan(): (plan: OutfitPlan, message: string) => void {
  const { createRecord, deleteRecords } = useRecordActions();
  const { showToast } = useToast();

  return (plan, message) => {
    const fields = getEntryFields(plan);
    // Both edits are queued at once, so that closing the app never leaves the plan beside its wear log.
    const wearLogId = createRecord('wearLog', fields);
    deleteRecords('outfitPlan', [plan.id]);
    playSuccessHaptic();
    showToast({
      message,
      actionLabel: 'Undo',
      onAction: () => {
        createRecord('outfitPlan', fields);
        deleteRecords('wearLog', [wearLogId]);
      },
    });
  };
}
