import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SyncIndicator } from './SyncIndicator';

type Props = {
  title: string | ReactElement;
  /** Actions, shown before the Settings button. */
  children?: ReactNode;
  hasSettingsButton?: boolean;
};

export function TabHeader({ title, children, hasSettingsButton = true }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.header}>
        <View style={layoutStyles.fill}>
          {typeof title === 'string' ? (
            <AppText role="heading" variant="title" numberOfLines={1}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {children}
        {hasSettingsButton && (
          <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
        )}
      </View>
      <SyncIndicator />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: 6,
  },
});
