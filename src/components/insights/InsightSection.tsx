import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { sizes, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SectionHeader } from '../common/SectionHeader';
import { Touchable } from '../common/Touchable';

type Props = {
  title: string;
  /** Shown beside the title. With `onSeeAll` it is a link to the full list. */
  caption?: string;
  onSeeAll?: () => void;
  children: ReactNode;
};

export function InsightSection({ title, caption, onSeeAll, children }: Props): ReactElement {
  const captionText = (
    <AppText variant="captionMedium" color="textSecondary">
      {caption}
    </AppText>
  );
  return (
    <View style={styles.section}>
      <SectionHeader title={title}>
        {onSeeAll ? (
          <Touchable
            aria-label={`${title}: ${caption}`}
            onPress={onSeeAll}
            style={[layoutStyles.row, styles.link]}
          >
            {captionText}
            <Icon name="chevron-right" size={18} color="textSecondary" />
          </Touchable>
        ) : (
          captionText
        )}
      </SectionHeader>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  link: { minHeight: sizes.touchTarget, gap: 0, marginVertical: -10 },
});
