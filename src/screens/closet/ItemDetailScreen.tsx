import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ItemWearHistory } from '../../components/calendar/ItemWearHistory';
import { useWearToday } from '../../components/calendar/useWearToday';
import { ItemFields } from '../../components/closet/ItemFields';
import { ItemHero } from '../../components/closet/ItemHero';
import { ItemMenu } from '../../components/closet/ItemMenu';
import { ItemWearSummary } from '../../components/closet/ItemWearSummary';
import { useItemActions } from '../../components/closet/useItemActions';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { StackHeader } from '../../components/common/StackHeader';
import { ItemOutfitsRow } from '../../components/outfit/ItemOutfitsRow';
import { PhotoRepairBanner } from '../../components/review/PhotoRepairBanner';
import { CATEGORY_NAMES, getItemName } from '../../domain/vocabulary';
import { useRecord } from '../../stores/recordHooks';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import type { StackScreenProps } from '../../types/navigation';

export function ItemDetailScreen({ navigation, route }: StackScreenProps<'ItemDetail'>): ReactElement {
  const item = useRecord('item', route.params.itemId);
  const insets = useSafeAreaInsets();
  const wearToday = useWearToday();
  const { restoreItems } = useItemActions();

  if (!item) return <MissingRecordScreen recordName="item" />;
  const isArchived = item.status === 'archived';

  return (
    <View style={layoutStyles.fill}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <StackHeader>
          <ItemMenu item={item} />
        </StackHeader>
      </View>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ItemHero item={item} />
        <PhotoRepairBanner item={item} />
        {isArchived && (
          <Banner
            tone="neutral"
            icon="archive-outline"
            message="Archived. It stays out of new outfits and the stylist’s picks."
          />
        )}
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <AppText role="heading" variant="subtitle">
              {getItemName(item)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {[CATEGORY_NAMES[item.category], item.brand].filter(Boolean).join(' · ')}
            </AppText>
          </View>
          <Button
            variant="neutral"
            size="small"
            icon="pencil-outline"
            label="Edit"
            onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
          />
        </View>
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
