import type { ReactElement } from 'react';
import { toggleValue } from '../../domain/lists';
import type { Occasion, Season } from '../../types/records';
import { ChoiceChips, OCCASION_CHOICES, SEASON_CHOICES } from './ChoiceChips';
import { Field } from './Field';

type Props = {
  seasons: readonly Season[];
  occasions: readonly Occasion[];
  onChange: (change: { seasons: Season[] } | { occasions: Occasion[] }) => void;
};

export function SeasonOccasionFields({ seasons, occasions, onChange }: Props): ReactElement {
  return (
    <>
      <Field label="Seasons">
        <ChoiceChips
          choices={SEASON_CHOICES}
          selectedValues={seasons}
          onToggle={(season) => onChange({ seasons: toggleValue(seasons, season) })}
        />
      </Field>
      <Field label="Occasions">
        <ChoiceChips
          choices={OCCASION_CHOICES}
          selectedValues={occasions}
          onToggle={(occasion) => onChange({ occasions: toggleValue(occasions, occasion) })}
        />
      </Field>
    </>
  );
}
