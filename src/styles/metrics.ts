export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16, gridGap: 8 } as const;

export const radii = { tile: 14, button: 16, card: 20, sheet: 28, round: 999 } as const;

export const sizes = {
  button: 52,
  touchTarget: 44,
  /** Bottom padding that lets the end of a list scroll clear of the floating add button. */
  floatingButtonClearance: 96,
} as const;

export const shadows = { floating: '0 6px 16px rgba(31, 29, 26, 0.2)' } as const;
