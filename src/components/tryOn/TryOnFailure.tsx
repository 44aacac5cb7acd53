import type { ReactElement } from 'react';
import type { TryOnJob } from '../../types/records';
import { EmptyState } from '../common/EmptyState';
import type { IconName } from '../common/Icon';

type Props = { job: TryOnJob; onTryAgain: () => void };

type Failure = { icon: IconName; title: string; advice: string; actionLabel: string };

const FAILURES: Record<NonNullable<TryOnJob['error']>, Failure> = {
  no_person: {
    icon: 'account-search-outline',
    title: 'No person found in this photo',
    advice: 'Use one that shows you from head to toe.',
    actionLabel: 'Choose another photo',
  },
  timeout: {
    icon: 'timer-sand',
    title: 'That took too long',
    advice: 'We stopped after two minutes.',
    actionLabel: 'Try again',
  },
  rendering_error: {
    icon: 'image-broken-variant',
    title: 'We couldn’t make this preview',
    advice: 'Something went wrong on our side.',
    actionLabel: 'Try again',
  },
};

export function TryOnFailure({ job, onTryAgain }: Props): ReactElement {
  const { icon, title, advice, actionLabel } = FAILURES[job.error ?? 'rendering_error'];
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={`${advice} This didn’t use up a try.`}
      action={{ label: actionLabel, onPress: onTryAgain }}
    />
  );
}
