import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemName } from '../../domain/vocabulary';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { Item } from '../../types/records';
import { formatItemSubtitle } from '../closet/itemSubtitle';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { ItemImage } from '../common/ItemImage';
import { Touchable } from '../common/Touchable';

type Props = { item: Item; onPress: () => void };

export function OutfitItemRow({ item, onPress }: Props): ReactElement {
  const isArchived = item.status === 'archived';
  const name = getItemName(item);
  return (
    <Touchable aria-label={isArchived ? `${name}, archived` : name} onPress={onPress} style={styles.row}>
      <ItemImage item={item} style={styles.image} />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {formatItemSubtitle(item)}
        </AppText>
      </View>
      {isArchived && (
        <View>
          <Badge icon="archive-outline" label="Archived" />
        </View>
      )}
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 56 },
});
