import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EntryItemList } from '../../components/calendar/EntryItemList';
import { useSaveEntry } from '../../components/calendar/useSaveEntry';
import { Banner } from '../../components/common/Banner';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { DateField } from '../../components/common/DateField';
import { Field } from '../../components/common/Field';
import { OptionRow } from '../../components/common/OptionRow';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { StackHeader } from '../../components/common/StackHeader';
import { TextField } from '../../components/common/TextField';
import { useBackButton } from '../../components/common/useBackButton';
import { useDiscardGuard } from '../../components/common/useDiscardGuard';
import { ItemPickerStep } from '../../components/outfit/ItemPickerStep';
import { OutfitPickerSheet } from '../../components/outfit/OutfitPickerSheet';
import {
  chooseEntryEntity,
  getEntryFields,
  replaceEntryItems,
  type EntryFields,
} from '../../domain/calendarEntries';
import { LIMITS } from '../../domain/limits';
import { toggleValue } from '../../domain/lists';
import { playSuccessHaptic } from '../../services/haptics';
import { useCalendarEntries } from '../../stores/useCalendarEntries';
import { useToday } from '../../stores/useToday';
import { layoutStyles } from '../../styles/layoutStyles';
import type { StackScreenProps } from '../../types/navigation';
import type { Outfit } from '../../types/records';

export function CalendarEntryEditorScreen({
  navigation,
  route,
}: StackScreenProps<'CalendarEntryEditor'>): ReactElement {
  const { date: initialDate, entryId } = route.params;
  const today = useToday();
  const saveEntry = useSaveEntry();
  // If another device removes the entry meanwhile, saving creates a new one, so the edits are not lost.
  const existingEntry = useCalendarEntries().find(({ id }) => id === entryId);
  const [initialFields] = useState<EntryFields>(() =>
    existingEntry
      ? getEntryFields(existingEntry)
      : { date: initialDate, outfitId: null, outfitName: null, itemIds: [], note: '' },
  );
  const [fields, setFields] = useState(initialFields);
  const [outfitItemIds, setOutfitItemIds] = useState(initialFields.itemIds);
  const [openPicker, setOpenPicker] = useState<'outfit' | 'items' | null>(null);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const { discardSheet, allowLeaving } = useDiscardGuard(
    JSON.stringify(fields) !== JSON.stringify(initialFields),
  );
  const closePicker = (): void => setOpenPicker(null);
  useBackButton(openPicker === 'items', closePicker);

  const isPlan = chooseEntryEntity(fields.date, today, existingEntry) === 'outfitPlan';
  const hasItems = fields.itemIds.length > 0;
  const setItemIds = (itemIds: string[]): void =>
    setFields(replaceEntryItems(fields, itemIds, outfitItemIds));

  function selectOutfit({ id, name, itemIds }: Outfit): void {
    setFields({ ...fields, outfitId: id, outfitName: name, itemIds });
    setOutfitItemIds(itemIds);
    closePicker();
  }

  function handleSave(): void {
    setHasTriedSaving(true);
    if (!hasItems) return;
    saveEntry(fields, existingEntry);
    playSuccessHaptic();
    allowLeaving();
    navigation.popTo('Tabs', {
      screen: 'Calendar',
      params: { date: fields.date === today ? undefined : fields.date },
    });
  }

  if (openPicker === 'items') {
    return (
      <ItemPickerStep
        selectedIds={fields.itemIds}
        maxCount={LIMITS.wearItemCount}
        onChange={setItemIds}
        onDone={closePicker}
      />
    );
  }

  const newEntryTitle = isPlan ? 'Plan an outfit' : 'Add to calendar';
  return (
    <Screen>
      <StackHeader title={entryId ? `Edit ${isPlan ? 'plan' : 'entry'}` : newEntryTitle} backAction="close" />
      <ScreenScrollView>
        <DateField label="Date" value={fields.date} onChange={(date) => setFields({ ...fields, date })} />
        {isPlan && (
          <Banner
            icon="calendar-clock-outline"
            message="A plan counts as a wear once you tap “Wore it” on or after its day."
          />
        )}
        <Field
          label={isPlan ? 'What you’ll wear' : 'What you wore'}
          errorMessage={hasTriedSaving && !hasItems ? 'Choose an outfit or at least one item.' : null}
        >
          {hasItems ? (
            <>
              <EntryItemList
                itemIds={fields.itemIds}
                outfitName={fields.outfitName}
                onRemove={(itemId) => setItemIds(toggleValue(fields.itemIds, itemId))}
              />
              <View style={layoutStyles.row}>
                <Button
                  variant="neutral"
                  size="medium"
                  label="Choose an outfit"
                  onPress={() => setOpenPicker('outfit')}
                  style={layoutStyles.grow}
                />
                <Button
                  variant="neutral"
                  size="medium"
                  label="Pick items"
                  onPress={() => setOpenPicker('items')}
                  style={layoutStyles.grow}
                />
              </View>
            </>
          ) : (
            <>
              <OptionRow
                icon="hanger"
                title="Choose an outfit"
                description="One that you’ve saved"
                onPress={() => setOpenPicker('outfit')}
              />
              <OptionRow
                icon="tshirt-crew-outline"
                title="Pick items"
                description="Any pieces from your closets"
                onPress={() => setOpenPicker('items')}
              />
            </>
          )}
        </Field>
        <TextField
          multiline
          label="Note (optional)"
          placeholder="The occasion, like “dinner with team”"
          maxLength={LIMITS.wearNoteLength}
          value={fields.note}
          onChangeText={(note) => setFields({ ...fields, note })}
        />
      </ScreenScrollView>
      <BottomBar>
        <Button label={isPlan ? 'Save plan' : 'Save'} onPress={handleSave} style={layoutStyles.fill} />
      </BottomBar>
      <OutfitPickerSheet isOpen={openPicker === 'outfit'} onSelect={selectOutfit} onClose={closePicker} />
      {discardSheet}
    </Screen>
  );
}
