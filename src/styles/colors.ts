import type { Category, Color } from '../types/records';

export const colors = {
  background: '#FBF9F5',
  surface: '#FFFFFF',
  tile: '#F1EEE6',
  border: '#ECE8DE',
  borderStrong: '#D9D3C4',
  /** The outline of an unselected control, with a contrast of 3:1 or more on every ground. */
  control: '#8C8472',
  textPrimary: '#1F1D1A',
  textSecondary: '#6B6353',
  textInverse: '#FFFFFF',
  accent: '#F2C14E',
  accentMuted: '#FBE9B7',
  danger: '#B3392B',
  dangerMuted: '#F8E6E2',
  success: '#3F7048',
  successMuted: '#E3EDE1',
  sky: '#DFE7F0',
  scrim: 'rgba(31, 29, 26, 0.55)',
} as const;

export const swatchColors: Record<Color, string> = {
  black: '#1F1D1A',
  white: '#FFFFFF',
  gray: '#9A9A98',
  cream: '#F5ECD4',
  beige: '#D6BF9A',
  brown: '#7A4E2D',
  red: '#C8372D',
  burgundy: '#742235',
  pink: '#EBA3B6',
  orange: '#E8833A',
  yellow: '#F0CE4A',
  green: '#4C8F5C',
  olive: '#737440',
  blue: '#4A7BBF',
  navy: '#22325A',
  purple: '#8060AE',
};

export const categoryColors: Record<Category, string> = {
  top: colors.accent,
  bottom: '#5E7F9E',
  shoes: '#7D9B76',
  outerwear: '#B9704F',
  dress: '#C9A3B5',
  bag: '#6F5B7B',
  accessory: '#CDBB98',
  other: '#9A9A98',
};
