import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayTitle } from '../../domain/calendarDates';
import type { CalendarEntry } from '../../domain/calendarEntries';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SectionHeader } from '../common/SectionHeader';
import { EntryCard } from './EntryCard';
import { EntryOptionsSheet } from './EntryOptionsSheet';

type Props = { date: string; today: string; entries: readonly CalendarEntry[] };

function getEmptyText(date: string, today: string): { title: string; message: string } {
  if (date > today)
    return { title: 'Nothing planned', message: 'Pick an outfit now, and confirm it on the day.' };
  if (date < today)
    return { title: 'Nothing logged', message: 'Remember what you wore? You can still add it.' };
  return { title: 'What are you wearing?', message: 'Add an outfit or a few items to start today’s entry.' };
}

export function DayEntries({ date, today, entries }: Props): ReactElement {
  const navigation = useNavigation();
  const [optionsEntryId, setOptionsEntryId] = useState<string | null>(null);
  const optionsEntry = entries.find(({ id }) => id === optionsEntryId);
  const emptyText = getEmptyText(date, today);
  const openEditor = (entryId?: string): void =>
    navigation.navigate('CalendarEntryEditor', { date, entryId });

  return (
    <View style={styles.section}>
      <SectionHeader title={formatDayTitle(date, today)}>
        <Button size="small" icon="plus" label={date > today ? 'Plan' : 'Add'} onPress={() => openEditor()} />
      </SectionHeader>
      {entries.map((entry) => (
        <EntryCard
          key={entry.id}
          entry={entry}
          today={today}
          onEdit={() => openEditor(entry.id)}
          onShowOptions={() => setOptionsEntryId(entry.id)}
        />
      ))}
      {entries.length === 0 && (
        <Card accessible style={styles.emptyCard}>
          <View style={styles.emptyTile}>
            <Icon name={date > today ? 'calendar-clock-outline' : 'hanger'} size={30} color="textSecondary" />
          </View>
          <View style={layoutStyles.fill}>
            <AppText variant="bodyStrong">{emptyText.title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {emptyText.message}
            </AppText>
          </View>
        </Card>
      )}
      {optionsEntry && (
        <EntryOptionsSheet
          entry={optionsEntry}
          today={today}
          onEdit={() => openEditor(optionsEntry.id)}
          onClose={() => setOptionsEntryId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  emptyCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  emptyTile: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.tile,
  },
});
