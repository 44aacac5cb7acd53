import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/common/Chip';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { TabHeader } from '../../components/common/TabHeader';
import { useSyncRefreshControl } from '../../components/common/useSyncRefreshControl';
import { CategoryDonut } from '../../components/insights/CategoryDonut';
import { InsightSections } from '../../components/insights/InsightSections';
import { InsightsPreview } from '../../components/insights/InsightsPreview';
import { GarmentMosaic } from '../../components/signIn/GarmentMosaic';
import { useClosets, useCurrentCloset } from '../../stores/recordHooks';
import { useInsights } from '../../stores/useInsights';
import { useToday } from '../../stores/useToday';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { TabScreenProps } from '../../types/navigation';

export function InsightsScreen({ navigation }: TabScreenProps<'Insights'>): ReactElement {
  const closets = useClosets();
  const currentCloset = useCurrentCloset();
  const [coversAllClosets, setCoversAllClosets] = useState(false);
  const closetId = coversAllClosets ? null : (currentCloset?.id ?? null);
  const insights = useInsights(closetId);
  const today = useToday();
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen>
      <TabHeader title="Insights" />
      {currentCloset && closets.length > 1 && (
        <View style={[layoutStyles.row, styles.scopes]}>
          <View style={layoutStyles.shrink}>
            <Chip
              variant="pill"
              label={currentCloset.name}
              isSelected={!coversAllClosets}
              onPress={() => setCoversAllClosets(false)}
            />
          </View>
          <Chip
            variant="pill"
            label="All closets"
            isSelected={coversAllClosets}
            onPress={() => setCoversAllClosets(true)}
          />
        </View>
      )}
      <ScreenScrollView refreshControl={refreshControl}>
        {insights.itemCount === 0 ? (
          <>
            <GarmentMosaic rowCount={1} />
            <InsightsPreview
              title="Get to know your closet"
              message="Add your clothes and log what you wear, and these fill in."
              actionLabel="Add your clothes"
              onAction={() => navigation.navigate('Closet')}
            />
          </>
        ) : (
          <>
            <CategoryDonut categories={insights.categories} itemCount={insights.itemCount} />
            {insights.mostWorn.length === 0 && (
              <InsightsPreview
                title="There’s more to see"
                message="Log what you wear, and these fill in."
                actionLabel="Log what you’re wearing"
                onAction={() => navigation.navigate('CalendarEntryEditor', { date: today })}
              />
            )}
            <InsightSections insights={insights} closetId={closetId} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
