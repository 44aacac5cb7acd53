import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors } from '../../styles/colors';
import { textStyles, type TextVariant } from '../../styles/typography';

type Props = TextProps & { variant?: TextVariant; color?: keyof typeof colors; isCentered?: boolean };

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: isCentered ? 'center' : 'auto' },
        style,
      ]}
      {...textProps}
    />
  );
}
