import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/vocabulary';
import { useOutfits } from '../../stores/outfitHooks';
import { useRecord } from '../../stores/recordHooks';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SectionHeader } from '../common/SectionHeader';
import { OutfitCard } from './OutfitCard';

type Props = { itemId: string };

/** A section with its own heading. Place it inside the screen gutter; its row scrolls from edge to edge. */
export function ItemOutfitsRow({ itemId }: Props): ReactElement {
  const navigation = useNavigation();
  const isActive = useRecord('item', itemId)?.status === 'active';
  const outfits = useOutfits().filter((outfit) => outfit.itemIds.includes(itemId));

  return (
    <View style={styles.section}>
      <SectionHeader title={outfits.length > 0 ? `In ${formatCount(outfits.length, 'outfit')}` : 'Outfits'}>
        {isActive && (
          <Button
            variant="neutral"
            size="small"
            icon="plus"
            label="New outfit"
            onPress={() => navigation.navigate('OutfitBuilder', { itemIds: [itemId] })}
          />
        )}
      </SectionHeader>
      {outfits.length === 0 ? (
        <AppText color="textSecondary">This item isn’t in an outfit yet.</AppText>
      ) : (
        <FlatList
          horizontal
          data={outfits}
          initialNumToRender={4}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
          renderItem={({ item: outfit }) => (
            <OutfitCard
              outfit={outfit}
              style={styles.card}
              onPress={() => navigation.navigate('OutfitDetail', { outfitId: outfit.id })}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  list: { marginHorizontal: -spacing.gutter },
  listContent: { gap: spacing.gridGap, paddingHorizontal: spacing.gutter },
  card: { width: 114 },
});
