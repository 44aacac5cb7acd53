import { LIMITS } from '../limits.ts';
import type { DailyQuota } from '../quotas/dailyQuota.ts';

export const TRY_ON_QUOTA: DailyQuota = {
  name: 'try_on',
  limit: LIMITS.tryOnsPerDay,
  errorCode: 'try_on_limit_reached',
};
