/** The app's design tokens, for pages and emails. */
export const COLORS = {
  background: '#FBF9F5',
  surface: '#FFFFFF',
  tile: '#F1EEE6',
  border: '#ECE8DE',
  textPrimary: '#1F1D1A',
  textSecondary: '#6B6353',
  accent: '#F2C14E',
  accentMuted: '#FBE9B7',
} as const;

/** Unquoted, so that it can be interpolated into both attributes and style elements. */
export const FONT_FAMILY = 'Plus Jakarta Sans, -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif';
