import type { ReactElement } from 'react';
import { formatShortDate } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { getCostPerWear, getItemWear } from '../../domain/wearStatistics';
import { useWearStatistics } from '../../stores/useWearStatistics';
import type { Item } from '../../types/records';
import { StatisticsCard } from '../common/StatisticsCard';

type Props = { item: Item };

export function ItemWearSummary({ item }: Props): ReactElement {
  const { wearCount, lastWornOn } = getItemWear(useWearStatistics(), item.id);
  return (
    <StatisticsCard
      statistics={[
        { label: 'Wears', value: wearCount.toLocaleString() },
        { label: 'Last worn', value: lastWornOn ? formatShortDate(lastWornOn) : '—' },
        { label: 'Per wear', value: formatMoney(getCostPerWear(item.price, wearCount), item.currency) },
      ]}
    />
  );
}
