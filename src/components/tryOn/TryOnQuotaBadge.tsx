import type { ReactElement } from 'react';
import { formatCount } from '../../domain/vocabulary';
import { Badge } from '../common/Badge';

type Props = { remainingCount: number };

export function TryOnQuotaBadge({ remainingCount }: Props): ReactElement {
  return (
    <Badge
      icon="auto-fix"
      tone={remainingCount > 0 ? 'accent' : 'neutral'}
      label={`${remainingCount > 0 ? formatCount(remainingCount, 'try', 'tries') : 'No tries'} left today`}
    />
  );
}
