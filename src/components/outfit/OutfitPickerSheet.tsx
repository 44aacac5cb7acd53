import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchOutfits } from '../../domain/outfits';
import { useOutfits } from '../../stores/outfitHooks';
import { spacing } from '../../styles/metrics';
import type { Outfit } from '../../types/records';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { OutfitCard } from './OutfitCard';

type Props = {
  isOpen: boolean;
  /** The caller closes the sheet. */
  onSelect: (outfit: Outfit) => void;
  onClose: () => void;
};

// A sheet's content is not virtualized, so the outfits are shown a page at a time.
const PAGE_SIZE = 18;
const MIN_SEARCHABLE_COUNT = 7;

export function OutfitPickerSheet({ onSelect, ...sheetProps }: Props): ReactElement {
  return (
    <Sheet title="Choose an outfit" {...sheetProps}>
      <OutfitChoices onSelect={onSelect} />
    </Sheet>
  );
}

function OutfitChoices({ onSelect }: Pick<Props, 'onSelect'>): ReactElement {
  const outfits = useOutfits().filter((outfit) => outfit.itemIds.length > 0);
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matchingOutfits = searchOutfits(outfits, query);

  return (
    <>
      {outfits.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField placeholder="Search outfits" value={query} onChangeText={setQuery} />
      )}
      {matchingOutfits.length === 0 && (
        <AppText color="textSecondary" style={styles.emptyMessage}>
          {outfits.length === 0
            ? 'You haven’t saved an outfit yet. Create one in the Outfits tab.'
            : 'No outfit has that name.'}
        </AppText>
      )}
      <View style={styles.grid}>
        {matchingOutfits.slice(0, visibleCount).map((outfit) => (
          <View key={outfit.id} style={styles.cell}>
            <OutfitCard outfit={outfit} onPress={() => onSelect(outfit)} />
          </View>
        ))}
      </View>
      {matchingOutfits.length > visibleCount && (
        <Button
          variant="neutral"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.gridGap / 2 },
  cell: { width: '33.33%', paddingHorizontal: spacing.gridGap / 2, paddingVertical: 6 },
  emptyMessage: { paddingVertical: spacing.lg },
});
