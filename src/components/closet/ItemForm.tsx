import { useState, type ReactElement } from 'react';
import { LIMITS } from '../../domain/limits';
import { toggleValue } from '../../domain/lists';
import { CATEGORY_NAMES, formatTerm } from '../../domain/vocabulary';
import { useClosets } from '../../stores/recordHooks';
import type { Category } from '../../types/records';
import { CATEGORIES, GARMENT_TYPES_BY_CATEGORY } from '../../types/vocabulary';
import { Chip } from '../common/Chip';
import { ChoiceChips } from '../common/ChoiceChips';
import { CurrencySheet } from '../common/CurrencySheet';
import { DateField } from '../common/DateField';
import { Field } from '../common/Field';
import { SeasonOccasionFields } from '../common/SeasonOccasionFields';
import { TextField } from '../common/TextField';
import { ColorPicker } from './ColorPicker';
import { LabelChips } from './LabelChips';
import type { ItemEditor } from './useItemEditor';

const CATEGORY_CHOICES = CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value] }));

type Props = { editor: ItemEditor };

/** Every field of an item except its name, which stands beside the photo. */
export function ItemForm({ editor: { draft, priceError, updateDraft } }: Props): ReactElement {
  const closets = useClosets();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const typeChoices = GARMENT_TYPES_BY_CATEGORY[draft.category].map((value) => ({
    value,
    label: formatTerm(value),
  }));

  function selectCategory(category: Category): void {
    if (category !== draft.category) updateDraft({ category, garmentType: null });
  }

  return (
    <>
      <Field label="Category">
        <ChoiceChips choices={CATEGORY_CHOICES} selectedValues={[draft.category]} onToggle={selectCategory} />
      </Field>
      <Field label="Type">
        <ChoiceChips
          choices={typeChoices}
          selectedValues={draft.garmentType ? [draft.garmentType] : []}
          onToggle={(garmentType) =>
            updateDraft({ garmentType: garmentType === draft.garmentType ? null : garmentType })
          }
        />
      </Field>
      <ColorPicker selectedColors={draft.colors} onChange={(colors) => updateDraft({ colors })} />
      <SeasonOccasionFields seasons={draft.seasons} occasions={draft.occasions} onChange={updateDraft} />
      <Field label="Labels">
        <LabelChips
          selectedIds={draft.labelIds}
          onToggle={(labelId) => updateDraft({ labelIds: toggleValue(draft.labelIds, labelId) })}
        />
      </Field>
      {closets.length > 1 && (
        <Field label="Closet">
          <ChoiceChips
            choices={closets.map(({ id, name }) => ({ value: id, label: name }))}
            selectedValues={[draft.closetId]}
            onToggle={(closetId) => updateDraft({ closetId })}
          />
        </Field>
      )}
      <TextField
        label="Brand"
        placeholder="Who made it"
        autoCapitalize="words"
        maxLength={LIMITS.brandLength}
        value={draft.brand}
        onChangeText={(brand) => updateDraft({ brand })}
      />
      <TextField
        label="Price"
        placeholder="What you paid"
        inputMode="decimal"
        value={draft.price}
        errorMessage={priceError}
        trailing={
          <Chip
            variant="outline"
            label={draft.currency}
            trailingIcon="chevron-down"
            onPress={() => setIsChoosingCurrency(true)}
          />
        }
        onChangeText={(price) => updateDraft({ price })}
      />
      <DateField
        label="Purchase date"
        value={draft.purchasedOn}
        maximumDate={new Date()}
        onChange={(purchasedOn) => updateDraft({ purchasedOn })}
        onClear={() => updateDraft({ purchasedOn: null })}
      />
      <TextField
        label="Notes"
        placeholder="Size, care, where it came from"
        multiline
        maxLength={LIMITS.itemNotesLength}
        value={draft.notes}
        onChangeText={(notes) => updateDraft({ notes })}
      />
      <CurrencySheet
        currency={draft.currency}
        isOpen={isChoosingCurrency}
        onSelect={(currency) => updateDraft({ currency })}
        onClose={() => setIsChoosingCurrency(false)}
      />
    </>
  );
}
