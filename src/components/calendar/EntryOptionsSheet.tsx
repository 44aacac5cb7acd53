import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getEntryTitle, type CalendarEntry } from '../../domain/calendarEntries';
import { useRecord, useRecordActions, useRecordMap } from '../../stores/recordHooks';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { useWearToday } from './useWearToday';

type Props = { entry: CalendarEntry; today: string; onEdit: () => void; onClose: () => void };

/** Open for as long as it is mounted. */
export function EntryOptionsSheet({ entry, today, onEdit, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const { deleteRecordsWithUndo } = useRecordActions();
  const wearToday = useWearToday();
  const itemsById = useRecordMap('item');
  const outfit = useRecord('outfit', entry.outfitId);
  const isPlan = entry.entity === 'outfitPlan';
  const { itemIds } = entry;

  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet isOpen title={getEntryTitle(entry, itemsById)} onClose={onClose}>
      <OptionRow
        icon="pencil-outline"
        title="Edit"
        description="Change the items, date or note"
        onPress={closeAndRun(onEdit)}
      />
      {outfit && (
        <OptionRow
          icon="hanger"
          title="View outfit"
          description="See it as it is now"
          onPress={closeAndRun(() => navigation.navigate('OutfitDetail', { outfitId: outfit.id }))}
        />
      )}
      {!isPlan && entry.date < today && (
        <OptionRow
          icon="repeat"
          title="Wear again today"
          description="Log the same items for today"
          onPress={closeAndRun(() => wearToday(outfit ? { outfit: { ...outfit, itemIds } } : { itemIds }))}
        />
      )}
      <OptionRow
        isDestructive
        icon="trash-can-outline"
        title="Remove"
        description={isPlan ? 'Take this plan off the calendar' : 'It will no longer count as a wear'}
        onPress={closeAndRun(() =>
          deleteRecordsWithUndo(entry.entity, [entry.id], isPlan ? 'Plan removed' : 'Entry removed'),
        )}
      />
    </Sheet>
  );
}
