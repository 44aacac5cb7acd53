import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';

type Props = { title: string; children?: ReactNode };

export function SectionHeader({ title, children }: Props): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <AppText role="heading" variant="heading" style={layoutStyles.fill}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
