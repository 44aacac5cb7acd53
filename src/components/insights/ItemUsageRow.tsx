import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemName } from '../../domain/vocabulary';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { Item } from '../../types/records';
import { AppText } from '../common/AppText';
import { ItemImage } from '../common/ItemImage';
import { Touchable } from '../common/Touchable';

type Props = {
  item: Item;
  /** Read by screen readers after the item's name. */
  summary: string;
  /** Shown at the end of the name's line. */
  figure?: ReactElement;
  /** Shown below the name. */
  children: ReactNode;
};

/** A row of a ranking, which opens its item. */
export function ItemUsageRow({ item, summary, figure, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${getItemName(item)}, ${summary}`}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={styles.row}
    >
      <ItemImage item={item} style={styles.image} />
      <View style={styles.text}>
        <View style={layoutStyles.row}>
          <AppText variant="bodyStrong" numberOfLines={1} style={layoutStyles.fill}>
            {getItemName(item)}
          </AppText>
          {figure}
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 52 },
  text: { flex: 1, gap: 2 },
});
