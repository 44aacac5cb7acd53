import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { suggestOutfitName } from '../../domain/outfits';
import { radii, spacing } from '../../styles/metrics';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { Button } from '../common/Button';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SeasonOccasionFields } from '../common/SeasonOccasionFields';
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
      <SeasonOccasionFields seasons={fields.seasons} occasions={fields.occasions} onChange={updateFields} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.xs },
  collage: { width: '52%', borderRadius: radii.card },
});
