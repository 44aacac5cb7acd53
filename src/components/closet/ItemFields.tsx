import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatFullDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { formatSeasons, formatTerm, formatTerms } from '../../domain/vocabulary';
import { useRecord, useRecordMap } from '../../stores/recordHooks';
import { layoutStyles } from '../../styles/layoutStyles';
import type { Item } from '../../types/records';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ColorSwatch } from '../common/ColorSwatch';
import { DetailRow } from '../common/DetailRow';

type Props = { item: Item };

export function ItemFields({ item }: Props): ReactElement {
  const labelsById = useRecordMap('label');
  const closet = useRecord('closet', item.closetId);
  const labels = item.labelIds.flatMap((labelId) => labelsById.get(labelId) ?? []);

  return (
    <View>
      <DetailRow
        label="Colors"
        value={item.colors.map((color) => (
          <View key={color} style={layoutStyles.row}>
            <ColorSwatch color={color} />
            <AppText variant="bodyMedium">{formatTerm(color)}</AppText>
          </View>
        ))}
      />
      <DetailRow label="Seasons" value={formatSeasons(item.seasons)} />
      <DetailRow label="Occasions" value={formatTerms(item.occasions)} />
      <DetailRow
        label="Labels"
        value={labels.map((label) => (
          <Badge key={label.id} label={label.name} />
        ))}
      />
      <DetailRow label="Type" value={item.garmentType ? formatTerm(item.garmentType) : ''} />
      <DetailRow label="Price" value={formatMoney(item.price, item.currency)} />
      <DetailRow label="Purchased" value={item.purchasedOn ? formatFullDate(item.purchasedOn) : ''} />
      <DetailRow label="Closet" value={closet?.name ?? ''} />
      {item.notes !== '' && <DetailRow label="Notes" value={item.notes} />}
    </View>
  );
}
