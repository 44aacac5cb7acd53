import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ItemWearHistory } from '../../components/calendar/ItemWearHistory';
import { useWearToday } from '../../components/calendar/useWearToday';
import { ItemFields } from '../../components/closet/ItemFields';
import { ItemHero } from '../../components/closet/ItemHero';
import { ItemMenu } from '../../components/closet/ItemMenu';
import { formatItemSubtitle } from '../../components/closet/itemSubtitle';
import { ItemWearSummary } from '../../components/closet/ItemWearSummary';
import { useItemActions } from '../../components/closet/useItemActions';
import { Banner } from '../../components/common/Banner';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { DetailTitle } from '../../components/common/DetailTitle';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { StackHeader } from '../../components/common/StackHeader';
import { useTitleVisibility } from '../../components/common/useTitleVisibility';
import { ItemOutfitsRow } from '../../components/outfit/ItemOutfitsRow';
import { PhotoRepairBanner } from '../../components/review/PhotoRepairBanner';
import { getItemName } from '../../domain/vocabulary';
import { useRecord } from '../../stores/recordHooks';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import type { StackScreenProps } from '../../types/navigation';

export function ItemDetailScreen({ navigation, route }: StackScreenProps<'ItemDetail'>): ReactElement {
  const item = useRecord('item', route.params.itemId);
  const insets = useSafeAreaInsets();
  const wearToday = useWearToday();
  const { restoreItems } = useItemActions();
  const { isTitleHidden, handleTitleLayout, handleScroll } = useTitleVisibility();

  if (!item) return <MissingRecordScreen recordName="item" />;
  const isArchived = item.status === 'archived';

  return (
    <View style={layoutStyles.fill}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <StackHeader title={isTitleHidden ? getItemName(item) : undefined}>
          <ItemMenu item={item} />
        </StackHeader>
      </View>
      <ScreenScrollView contentContainerStyle={styles.content} onScroll={handleScroll}>
        <ItemHero item={item} />
        <PhotoRepairBanner item={item} />
        {isArchived && (
          <Banner
            tone="neutral"
            icon="archive-outline"
            message="Archived. It stays out of new outfits and the stylist’s picks."
          />
        )}
        <DetailTitle
          title={getItemName(item)}
          subtitle={formatItemSubtitle(item)}
          onEdit={() => navigation.navigate('ItemEditor', { itemId: item.id })}
          onLayout={handleTitleLayout}
        />
        <ItemWearSummary item={item} />
        <ItemFields item={item} />
        <ItemOutfitsRow itemId={item.id} />
        <ItemWearHistory itemId={item.id} />
      </ScreenScrollView>
      <BottomBar>
        {isArchived ? (
          <Button label="Restore to closet" onPress={() => restoreItems([item])} style={layoutStyles.fill} />
        ) : (
          <>
            <Button
              variant="neutral"
              label="Style this"
              onPress={() => navigation.popTo('Tabs', { screen: 'Stylist', params: { itemId: item.id } })}
              style={layoutStyles.fill}
            />
            <Button
              label="Wear today"
              onPress={() => wearToday({ itemIds: [item.id] })}
              style={layoutStyles.fill}
            />
          </>
        )}
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.tile },
  content: { paddingTop: 0 },
});
