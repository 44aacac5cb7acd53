import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSeasons, formatTerms, getItemName } from '../../domain/vocabulary';
import { useRecord } from '../../stores/recordHooks';
import { useReviewActions } from '../../stores/reviewHooks';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { Item } from '../../types/records';
import { formatItemSubtitle } from '../closet/itemSubtitle';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ColorSwatch } from '../common/ColorSwatch';
import { cardStyles } from './cardStyles';

const MAX_SWATCH_COUNT = 4;

type Props = { item: Item; hasActions: boolean };

export function ReadyCardContent({ item, hasActions }: Props): ReactElement {
  const navigation = useNavigation();
  const { saveItems } = useReviewActions();
  const duplicatedItem = useRecord('item', item.duplicateOfItemId);
  const name = getItemName(item);
  const details = [formatSeasons(item.seasons), formatTerms(item.occasions)].filter(Boolean);

  return (
    <View>
      <AppText variant="bodyStrong" numberOfLines={2} style={cardStyles.title}>
        {name}
      </AppText>
      <View style={styles.summary}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={layoutStyles.shrink}>
          {formatItemSubtitle(item)}
        </AppText>
        {item.colors.length > 0 && (
          <View accessible role="img" aria-label={formatTerms(item.colors)} style={styles.swatches}>
            {item.colors.slice(0, MAX_SWATCH_COUNT).map((color) => (
              <ColorSwatch key={color} color={color} size={14} />
            ))}
          </View>
        )}
      </View>
      {details.map((detail) => (
        <AppText key={detail} variant="caption" color="textSecondary" numberOfLines={1}>
          {detail}
        </AppText>
      ))}
      {duplicatedItem && (
        <View style={styles.badge}>
          <Badge label="Possible duplicate" icon="content-copy" tone="accent" />
        </View>
      )}
      {hasActions && (
        <View style={cardStyles.actions}>
          <Button
            label="Edit"
            accessibilityLabel={`Edit ${name}`}
            size="small"
            variant="neutral"
            onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
          />
          <Button
            label="Save"
            accessibilityLabel={`Save ${name}`}
            size="small"
            variant="dark"
            onPress={() => saveItems([item])}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatches: { flexDirection: 'row', gap: 3 },
  badge: { flexDirection: 'row', marginTop: spacing.xs },
});
