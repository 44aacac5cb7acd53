import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useItemActions } from '../../components/closet/useItemActions';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { StackHeader } from '../../components/common/StackHeader';
import { useSyncRefreshControl } from '../../components/common/useSyncRefreshControl';
import { CostPerWearRow } from '../../components/insights/CostPerWearRow';
import { ForgottenRow } from '../../components/insights/ForgottenRow';
import { FORGOTTEN_AFTER_DAYS, type ItemUsage } from '../../domain/insights';
import { formatCount } from '../../domain/vocabulary';
import { useInsights } from '../../stores/useInsights';
import { useToday } from '../../stores/useToday';
import { spacing } from '../../styles/metrics';
import type { StackScreenProps } from '../../types/navigation';

type Group = { title: string; usages: ItemUsage[] };
type Row = Group | ItemUsage;

const LIST_TEXTS = {
  forgotten: {
    title: 'Forgotten',
    emptyTitle: 'Nothing forgotten',
    emptyMessage: `Items appear here when you haven’t worn them for ${FORGOTTEN_AFTER_DAYS} days.`,
  },
  costPerWear: {
    title: 'Cost per wear',
    emptyTitle: 'No items here',
    emptyMessage: 'Add items with a price and log when you wear them.',
  },
};

export function InsightListScreen({ route }: StackScreenProps<'InsightList'>): ReactElement {
  const { listType, closetId } = route.params;
  const insets = useSafeAreaInsets();
  const insights = useInsights(closetId);
  const today = useToday();
  const { archiveItems } = useItemActions();
  const refreshControl = useSyncRefreshControl();
  const { title, emptyTitle, emptyMessage } = LIST_TEXTS[listType];

  const groups: Group[] =
    listType === 'forgotten'
      ? [
          { title: `Not worn for ${FORGOTTEN_AFTER_DAYS}+ days`, usages: insights.notWornLately },
          { title: 'Never worn', usages: insights.neverWorn },
        ]
      : [
          { title: 'Highest first', usages: insights.withCostPerWear },
          { title: 'No price or no wears yet', usages: insights.withoutCostPerWear },
        ];
  const rows = groups.flatMap((group): Row[] => (group.usages.length > 0 ? [group, ...group.usages] : []));

  function renderRow(row: Row): ReactElement {
    if ('usages' in row) {
      return (
        <View style={styles.groupHeader}>
          <SectionHeader title={row.title}>
            <AppText variant="captionMedium" color="textSecondary">
              {formatCount(row.usages.length, 'item')}
            </AppText>
          </SectionHeader>
        </View>
      );
    }
    return (
      <View style={styles.row}>
        {listType === 'forgotten' ? (
          <ForgottenRow usage={row} today={today} onArchive={(item) => archiveItems([item])} />
        ) : (
          <CostPerWearRow usage={row} />
        )}
      </View>
    );
  }

  return (
    <Screen>
      <StackHeader title={title} />
      {rows.length === 0 ? (
        <EmptyState icon="check-circle-outline" title={emptyTitle} message={emptyMessage} />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={(row) => ('usages' in row ? row.title : row.item.id)}
          getItemType={(row) => ('usages' in row ? 'group' : 'item')}
          renderItem={({ item: row }) => renderRow(row)}
          refreshControl={refreshControl}
          contentContainerStyle={{
            paddingHorizontal: spacing.gutter,
            paddingBottom: insets.bottom + spacing.lg,
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { paddingVertical: spacing.xs },
});
