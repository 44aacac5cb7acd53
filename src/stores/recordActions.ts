import { randomUUID } from 'expo-crypto';
import { getChangedFields } from '../domain/changedFields';
import type { EditRequest, SyncEngine } from '../services/sync/syncEngine';
import type { Entity, WritableFields } from '../types/records';
import type { ToastActions } from './toastStore';

type WritableEntity = keyof WritableFields;
type CreatableEntity = Exclude<WritableEntity, 'user' | 'item' | 'notificationPref'>;
type DeletableEntity = Exclude<Entity, 'user' | 'notificationPref' | 'shareLink'>;

export type RecordUpdate<E extends WritableEntity> = { id: string; fields: Partial<WritableFields[E]> };

/** Each action shows on screen at once and is sent when the device is online. */
export type RecordActions = {
  /** Returns the new record's id. */
  createRecord: <E extends CreatableEntity>(entity: E, fields: WritableFields[E]) => string;
  updateRecord: <E extends WritableEntity>(entity: E, id: string, fields: Partial<WritableFields[E]>) => void;
  updateRecords: <E extends WritableEntity>(entity: E, updates: readonly RecordUpdate<E>[]) => void;
  deleteRecords: (entity: DeletableEntity, ids: readonly string[]) => void;
  /** Hides the records, shows `message` with Undo, and queues the deletion when the Undo expires. */
  deleteRecordsWithUndo: (entity: DeletableEntity, ids: readonly string[], message: string) => void;
  selectCloset: (closetId: string) => void;
};

function createDeletions(entity: Entity, ids: readonly string[]): EditRequest[] {
  return ids.map((id) => ({ entity, id, operation: 'delete' }));
}

export function createRecordActions(
  engine: SyncEngine,
  showToast: ToastActions['showToast'],
  selectCloset: RecordActions['selectCloset'],
): RecordActions {
  const updateRecords: RecordActions['updateRecords'] = (entity, updates) => {
    const table = engine.store.getState().records[entity];
    const requests = updates.flatMap(({ id, fields }): EditRequest[] => {
      const record = table.get(id);
      // Conflicts resolve per field, so sending an unchanged field could overwrite another device's edit.
      const changedFields = record ? getChangedFields(record, fields) : {};
      const hasChanges = Object.keys(changedFields).length > 0;
      return hasChanges ? [{ entity, id, operation: 'upsert', fields: changedFields }] : [];
    });
    engine.enqueueEdits(requests);
  };

  return {
    selectCloset,
    updateRecords,
    updateRecord: (entity, id, fields) => updateRecords(entity, [{ id, fields }]),
    createRecord: (entity, fields) => {
      const id = randomUUID();
      engine.enqueueEdits([{ entity, id, operation: 'upsert', fields, isCreation: true }]);
      return id;
    },
    deleteRecords: (entity, ids) => engine.enqueueEdits(createDeletions(entity, ids)),
    deleteRecordsWithUndo: (entity, ids, message) => {
      const { commit, rollBack } = engine.stageEdits(createDeletions(entity, ids));
      showToast({ message, actionLabel: 'Undo', onAction: rollBack, onExpire: commit });
    },
  };
}
