import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useItemActions } from '../../components/closet/useItemActions';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ItemImage } from '../../components/common/ItemImage';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Touchable } from '../../components/common/Touchable';
import { formatCount, getItemName } from '../../domain/vocabulary';
import { getItemWear } from '../../domain/wearStatistics';
import { useRecordMap, useRecords } from '../../stores/recordHooks';
import { useWearStatistics } from '../../stores/useWearStatistics';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { StackScreenProps } from '../../types/navigation';
import type { Item } from '../../types/records';

export function ArchiveScreen({ navigation }: StackScreenProps<'Archive'>): ReactElement {
  const items = useRecords('item')
    .filter((item) => item.status === 'archived')
    .reverse();
  const closetsById = useRecordMap('closet');
  const statistics = useWearStatistics();
  const { restoreItems } = useItemActions();
  const insets = useSafeAreaInsets();

  function renderItem({ item }: { item: Item }): ReactElement {
    const name = getItemName(item);
    const wears = formatCount(getItemWear(statistics, item.id).wearCount, 'wear');
    return (
      <Card style={[layoutStyles.row, styles.card]}>
        <Touchable
          aria-label={name}
          onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
          style={styles.summary}
        >
          <ItemImage item={item} style={styles.image} />
          <View style={layoutStyles.fill}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
            >{`${wears} · ${closetsById.get(item.closetId)?.name}`}</AppText>
          </View>
        </Touchable>
        <Button
          variant="neutral"
          size="small"
          label="Restore"
          accessibilityLabel={`Restore ${name}`}
          onPress={() => restoreItems([item])}
        />
      </Card>
    );
  }

  return (
    <Screen>
      <StackHeader title="Archive" />
      {items.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title="Nothing archived"
          message="Archive what you’ve put away or passed on. It leaves your closet and keeps its history."
          action={{ label: 'Back to closet', onPress: () => navigation.popTo('Tabs', { screen: 'Closet' }) }}
        />
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={renderItem}
          contentContainerStyle={{
            paddingHorizontal: spacing.gutter,
            paddingBottom: insets.bottom + spacing.lg,
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, padding: 10 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 72 },
});
