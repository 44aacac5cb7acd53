import type { ReactElement } from 'react';
import type { ItemUsage } from '../../domain/insights';
import { formatMoney } from '../../domain/money';
import { formatCount } from '../../domain/vocabulary';
import { AppText } from '../common/AppText';
import { ItemUsageRow } from './ItemUsageRow';

type Props = { usage: ItemUsage };

export function CostPerWearRow({ usage: { item, wearCount, costPerWear } }: Props): ReactElement {
  const price = item.price === null ? 'No price' : formatMoney(item.price, item.currency);
  const details = `${price} · ${wearCount === 0 ? 'never worn' : formatCount(wearCount, 'wear')}`;
  const cost = formatMoney(costPerWear, item.currency);
  return (
    <ItemUsageRow
      item={item}
      summary={costPerWear === null ? details : `${cost} per wear, ${details}`}
      figure={<AppText variant="bodyStrong">{cost}</AppText>}
    >
      <AppText variant="caption" color="textSecondary">
        {details}
      </AppText>
    </ItemUsageRow>
  );
}
