import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

type Props = { /** Such as "item" or "outfit". */ recordName: string };

/** Replaces a screen whose record was deleted, for instance on another device. */
export function MissingRecordScreen({ recordName }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader />
      <EmptyState
        icon="hanger"
        title={`This ${recordName} is gone`}
        message="It was deleted here or on another of your devices."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
