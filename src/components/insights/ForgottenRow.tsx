import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatLastWorn } from '../../domain/calendarDates';
import { formatShortDate, toIsoDate } from '../../domain/dates';
import type { ItemUsage } from '../../domain/insights';
import { formatCount, getItemName } from '../../domain/vocabulary';
import { layoutStyles } from '../../styles/layoutStyles';
import type { Item } from '../../types/records';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ItemUsageRow } from './ItemUsageRow';

type Props = { usage: ItemUsage; today: string; onArchive: (item: Item) => void };

export function ForgottenRow({
  usage: { item, lastWornOn, wearCount },
  today,
  onArchive,
}: Props): ReactElement {
  const details =
    lastWornOn === null
      ? `Added ${formatShortDate(toIsoDate(parseISO(item.createdAt)))}`
      : `${formatLastWorn(lastWornOn, today)} · ${formatCount(wearCount, 'wear')}`;
  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <ItemUsageRow item={item} summary={details}>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        </ItemUsageRow>
      </View>
      <Button
        variant="neutral"
        size="small"
        label="Archive"
        accessibilityLabel={`Archive ${getItemName(item)}`}
        onPress={() => onArchive(item)}
      />
    </View>
  );
}
