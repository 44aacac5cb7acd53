import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FORGOTTEN_AFTER_DAYS, MOST_WORN_COUNT, type Insights } from '../../domain/insights';
import { spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { ClosetValueCard } from './ClosetValueCard';
import { ColorBreakdown } from './ColorBreakdown';
import { CostPerWearRow } from './CostPerWearRow';
import { ForgottenStrip } from './ForgottenStrip';
import { InsightSection } from './InsightSection';
import { MonthlyWearsChart } from './MonthlyWearsChart';
import { MostWornList } from './MostWornList';
import { RotationCard } from './RotationCard';

type Props = { insights: Insights; closetId: string | null };

const COST_PER_WEAR_ROW_COUNT = 5;

/** Everything below the category donut. A section that would be an empty chart is left out. */
export function InsightSections({ insights, closetId }: Props): ReactElement {
  const navigation = useNavigation();
  const { itemCount, mostWorn, notWornLately, neverWorn, withCostPerWear, colors, values } = insights;
  const hasWears = mostWorn.length > 0;
  const forgottenCount = notWornLately.length + neverWorn.length;
  const openForgottenList = (): void =>
    navigation.navigate('InsightList', { listType: 'forgotten', closetId });

  return (
    <>
      {hasWears && (
        <InsightSection title="Most worn" caption={`Top ${MOST_WORN_COUNT}`}>
          <MostWornList usages={mostWorn} />
        </InsightSection>
      )}
      {forgottenCount > 0 ? (
        <InsightSection title="Forgotten" caption={`See all ${forgottenCount}`} onSeeAll={openForgottenList}>
          <ForgottenStrip
            title={`Not worn for ${FORGOTTEN_AFTER_DAYS} days or more`}
            usages={notWornLately}
          />
          <ForgottenStrip title="Never worn" usages={neverWorn} />
        </InsightSection>
      ) : (
        <InsightSection title="Forgotten">
          <Banner
            tone="success"
            icon="check-circle-outline"
            message={`Nothing. You wore every item in the last ${FORGOTTEN_AFTER_DAYS} days.`}
          />
        </InsightSection>
      )}
      {hasWears && (
        <>
          <InsightSection
            title="Cost per wear"
            caption="See all"
            onSeeAll={() => navigation.navigate('InsightList', { listType: 'costPerWear', closetId })}
          >
            {withCostPerWear.slice(0, COST_PER_WEAR_ROW_COUNT).map((usage) => (
              <CostPerWearRow key={usage.item.id} usage={usage} />
            ))}
            {withCostPerWear.length === 0 && (
              <Banner
                tone="neutral"
                icon="tag-outline"
                message="Add a price to an item you’ve worn to see what each wear cost."
              />
            )}
          </InsightSection>
          <InsightSection title="Rotation" caption="Share of items worn">
            <View style={styles.rotations}>
              {insights.rotations.map((rotation) => (
                <RotationCard key={rotation.dayCount} rotation={rotation} itemCount={itemCount} />
              ))}
            </View>
            {insights.monthlyWears.some(({ count }) => count > 0) && (
              <MonthlyWearsChart monthlyWears={insights.monthlyWears} />
            )}
          </InsightSection>
        </>
      )}
      {colors.length > 0 && (
        <InsightSection title="Colors" caption="By main color">
          <ColorBreakdown tallies={colors} />
        </InsightSection>
      )}
      {values.length > 0 && (
        <InsightSection title="Closet value">
          <ClosetValueCard values={values} />
        </InsightSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rotations: { flexDirection: 'row', gap: spacing.gridGap },
});
