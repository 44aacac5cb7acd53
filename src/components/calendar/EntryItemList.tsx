import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DELETED_ITEM_NAME } from '../../domain/calendarEntries';
import { getItemName } from '../../domain/vocabulary';
import { useRecordMap } from '../../stores/recordHooks';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { sizes, spacing } from '../../styles/metrics';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

type Props = { itemIds: readonly string[]; outfitName: string | null; onRemove: (itemId: string) => void };

/** The editor's chosen items: their collage beside a row for each. */
export function EntryItemList({ itemIds, outfitName, onRemove }: Props): ReactElement {
  const navigation = useNavigation();
  const itemsById = useRecordMap('item');

  return (
    <Card style={styles.card}>
      {outfitName !== null && <AppText variant="bodyStrong">{outfitName}</AppText>}
      <View style={styles.content}>
        <CollageThumbnail itemIds={itemIds} style={styles.thumbnail} />
        <View style={layoutStyles.fill}>
          {itemIds.map((itemId, index) => {
            const item = itemsById.get(itemId);
            const name = item ? getItemName(item) : DELETED_ITEM_NAME;
            const nameText = (
              <AppText
                variant="captionMedium"
                color={item ? 'textPrimary' : 'textSecondary'}
                numberOfLines={2}
              >
                {name}
              </AppText>
            );
            return (
              <View key={itemId} style={[styles.row, index > 0 && styles.dividedRow]}>
                {item ? (
                  <Touchable
                    onPress={() => navigation.navigate('ItemDetail', { itemId })}
                    style={styles.name}
                  >
                    {nameText}
                  </Touchable>
                ) : (
                  <View style={styles.name}>{nameText}</View>
                )}
                <IconButton
                  icon="minus-circle-outline"
                  label={`Remove ${name}`}
                  color="textSecondary"
                  onPress={() => onRemove(itemId)}
                  style={styles.removeButton}
                />
              </View>
            );
          })}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  content: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  thumbnail: { width: 132 },
  row: { flexDirection: 'row', alignItems: 'center' },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  name: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
  removeButton: { marginRight: -spacing.sm },
});
