import { chooseEntryEntity, type CalendarEntry, type EntryFields } from '../../domain/calendarEntries';
import { getToday } from '../../domain/dates';
import { removeUnstorableCharacters } from '../../domain/text';
import { useRecordActions } from '../../stores/recordHooks';

/** Returns a function that saves `fields` as a new entry, or over `existingEntry`. */
export function useSaveEntry(): (fields: EntryFields, existingEntry?: CalendarEntry) => void {
  const { createRecord, updateRecord, deleteRecords } = useRecordActions();

  return (editedFields, existingEntry) => {
    const fields = { ...editedFields, note: removeUnstorableCharacters(editedFields.note).trim() };
    const entity = chooseEntryEntity(fields.date, getToday(), existingEntry);
    if (existingEntry?.entity === entity) return updateRecord(entity, existingEntry.id, fields);

    createRecord(entity, fields);
    // A wear log that moves to a future date is replaced by a plan.
    if (existingEntry) deleteRecords(existingEntry.entity, [existingEntry.id]);
  };
}
