import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEntryTitle, type CalendarEntry } from '../../domain/calendarEntries';
import { useRecordMap } from '../../stores/recordHooks';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { EntrySummary } from './EntrySummary';
import { useConfirmPlan } from './useConfirmPlan';

type Props = { entry: CalendarEntry; today: string; onEdit: () => void; onShowOptions: () => void };

export function EntryCard({ entry, today, onEdit, onShowOptions }: Props): ReactElement {
  const confirmPlan = useConfirmPlan();
  const title = getEntryTitle(entry, useRecordMap('item'));
  const isPlanDue = entry.entity === 'outfitPlan' && entry.date <= today;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable accessibilityHint="Edits this entry" onPress={onEdit} style={layoutStyles.fill}>
          <EntrySummary entry={entry} />
        </Touchable>
        <IconButton
          icon="dots-horizontal"
          label={`Options for ${title}`}
          color="textSecondary"
          onPress={onShowOptions}
        />
      </View>
      {isPlanDue && (
        <Button
          variant="dark"
          size="medium"
          icon="check"
          label="Wore it"
          onPress={() => confirmPlan(entry, 'Logged as worn')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 10 },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
});
