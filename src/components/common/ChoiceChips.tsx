import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTerm } from '../../domain/vocabulary';
import { spacing } from '../../styles/metrics';
import type { Color, Occasion, Season } from '../../types/records';
import { COLORS, OCCASIONS, SEASONS } from '../../types/vocabulary';
import { Chip } from './Chip';
import { ColorSwatch } from './ColorSwatch';

export type Choice<Value extends string> = { value: Value; label: string; leading?: ReactNode };

export const SEASON_CHOICES: Choice<Season>[] = SEASONS.map((value) => ({ value, label: formatTerm(value) }));
export const OCCASION_CHOICES: Choice<Occasion>[] = OCCASIONS.map((value) => ({
  value,
  label: formatTerm(value),
}));
export const COLOR_CHOICES: Choice<Color>[] = COLORS.map((value) => ({
  value,
  label: formatTerm(value),
  leading: <ColorSwatch color={value} />,
}));

type Props<Value extends string> = {
  choices: readonly Choice<Value>[];
  selectedValues: readonly Value[];
  onToggle: (value: Value) => void;
  /** Further chips, shown after the choices. */
  children?: ReactNode;
};

export function ChoiceChips<Value extends string>({
  choices,
  selectedValues,
  onToggle,
  children,
}: Props<Value>): ReactElement {
  return (
    <View style={styles.chips}>
      {choices.map(({ value, label, leading }) => (
        <Chip
          key={value}
          label={label}
          leading={leading}
          isSelected={selectedValues.includes(value)}
          onPress={() => onToggle(value)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
