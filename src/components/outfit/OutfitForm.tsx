import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { toggleValue } from '../../domain/lists';
import { suggestOutfitName } from '../../domain/outfits';
import { radii, spacing } from '../../styles/metrics';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { Button } from '../common/Button';
import { ChoiceChips, OCCASION_CHOICES, SEASON_CHOICES } from '../common/ChoiceChips';
import { Field } from '../common/Field';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { TextField } from '../common/TextField';
import type { OutfitDraft } from './useOutfitDraft';

type Props = { draft: OutfitDraft; onChangeItems: () => void };

export function OutfitForm({ draft, onChangeItems }: Props): ReactElement {
  const { fields, items, layout, updateFields } = draft;
  return (
    <ScreenScrollView>
      <View style={styles.preview}>
        <CollageThumbnail itemIds={fields.itemIds} layout={layout} imageSize="full" style={styles.collage} />
        <Button
          variant="neutral"
          size="small"
          icon="swap-horizontal"
          label="Change items"
          onPress={onChangeItems}
        />
      </View>
      <TextField
        label="Name"
        value={fields.name}
        placeholder={suggestOutfitName(items)}
        maxLength={LIMITS.outfitNameLength}
        returnKeyType="done"
        onChangeText={(name) => updateFields({ name })}
      />
      <Field label="Seasons">
        <ChoiceChips
          choices={SEASON_CHOICES}
          selectedValues={fields.seasons}
          onToggle={(season) => updateFields({ seasons: toggleValue(fields.seasons, season) })}
        />
      </Field>
      <Field label="Occasions">
        <ChoiceChips
          choices={OCCASION_CHOICES}
          selectedValues={fields.occasions}
          onToggle={(occasion) => updateFields({ occasions: toggleValue(fields.occasions, occasion) })}
        />
      </Field>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.xs },
  collage: { width: '52%', borderRadius: radii.card },
});
