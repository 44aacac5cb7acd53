import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EntrySummary } from '../../components/calendar/EntrySummary';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { StackHeader } from '../../components/common/StackHeader';
import { Touchable } from '../../components/common/Touchable';
import { formatDayTitle } from '../../domain/calendarDates';
import { buildEntrySearchIndex, searchEntries } from '../../domain/calendarEntries';
import { formatCount } from '../../domain/vocabulary';
import { useRecordMap } from '../../stores/recordHooks';
import { useCalendarEntries } from '../../stores/useCalendarEntries';
import { useToday } from '../../stores/useToday';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import type { StackScreenProps } from '../../types/navigation';

export function CalendarSearchScreen({ navigation }: StackScreenProps<'CalendarSearch'>): ReactElement {
  const insets = useSafeAreaInsets();
  const today = useToday();
  const entries = useCalendarEntries();
  const itemsById = useRecordMap('item');
  const outfitsById = useRecordMap('outfit');
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(
    () => buildEntrySearchIndex(entries, itemsById, outfitsById),
    [entries, itemsById, outfitsById],
  );
  const results = useMemo(() => searchEntries(searchIndex, query), [searchIndex, query]);

  function renderResults(): ReactElement {
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="calendar-search-outline"
          title="Nothing to search yet"
          message="Log what you wear, then look it up here by note, outfit or item."
          action={{
            label: 'Log what you’re wearing',
            onPress: () => navigation.navigate('CalendarEntryEditor', { date: today }),
          }}
        />
      );
    }
    if (results.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title="No matches"
          message="Try a word from a note, or the name of an outfit or item."
          action={{ label: 'Show all entries', onPress: () => setQuery('') }}
        />
      );
    }
    return (
      <FlashList
        data={results}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry }) => (
          <Touchable
            accessibilityHint="Shows this date in the calendar"
            onPress={() => navigation.popTo('Tabs', { screen: 'Calendar', params: { date: entry.date } })}
            style={styles.result}
          >
            <EntrySummary entry={entry} dateText={formatDayTitle(entry.date, today)} />
          </Touchable>
        )}
        ListHeaderComponent={
          <AppText aria-live="polite" variant="caption" color="textSecondary">
            {query.trim() === ''
              ? formatCount(results.length, 'entry', 'entries')
              : formatCount(results.length, 'match', 'matches')}
          </AppText>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: insets.bottom + spacing.lg,
        }}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="When did I wear it?" />
      {entries.length > 0 && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            placeholder="Search notes, outfits and items"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      {renderResults()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  result: { paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: colors.border },
});
