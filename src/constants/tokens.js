export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  primary: {
    DEFAULT: '#2F70C7',
    dark: '#235495',
    deep: '#12305A',
    outline: '#C7DAF4',
    tint: '#E5EEFB',
    subtle: '#F1F6FD',
  },
  // `secondary` reaches a 4.5:1 contrast on white and `page` only; on a tint, use `muted`.
  foreground: { DEFAULT: '#0D1B1E', muted: '#4B5563', secondary: '#6B7280', faint: '#9CA3AF' },
  page: '#F6F8FB',
  field: '#F9FAFB',
  border: '#E5E7EB',
  neutral: { DEFAULT: '#CBD5E1', tint: '#F3F4F6' },
  success: { DEFAULT: '#047857', bright: '#22C55E', light: '#34D399', tint: '#DCFCE7' },
  danger: {
    DEFAULT: '#DC2626',
    dark: '#B91C1C',
    bright: '#EF4444',
    light: '#FCA5A5',
    tint: '#FEE2E2',
  },
  warning: { DEFAULT: '#7A4A06', light: '#FDE68A', tint: '#FEF6E3' },
  inverse: { DEFAULT: '#0B1626', card: '#1C2635' },
  route: '#10B981',
  map: {
    land: '#EBEEF1',
    road: '#FFFFFF',
    roadCasing: '#D5DAE1',
    park: '#D3E9D6',
    water: '#C3DAF2',
    label: '#5B6472',
  },
};

/** The background and foreground pairs of badges, notices and icon circles. */
export const tones = {
  primary: { background: colors.primary.tint, foreground: colors.primary.dark },
  neutral: { background: colors.neutral.tint, foreground: colors.foreground.muted },
  success: { background: colors.success.tint, foreground: colors.success.DEFAULT },
  danger: { background: colors.danger.tint, foreground: colors.danger.dark },
  warning: { background: colors.warning.tint, foreground: colors.warning.DEFAULT },
  solid: { background: colors.primary.DEFAULT, foreground: colors.white },
  translucent: { background: 'rgba(255, 255, 255, 0.16)', foreground: colors.white },
  inverseWarning: { background: 'rgba(253, 230, 138, 0.14)', foreground: colors.warning.light },
};

export const fontFamilies = {
  regular: 'Cairo_400Regular',
  semibold: 'Cairo_600SemiBold',
  bold: 'Cairo_700Bold',
};

/** Sizes over 26 are for the app's name, amounts and countdowns. */
export const fontSizes = {
  12: { lineHeight: 19 },
  13: { lineHeight: 21 },
  14: { lineHeight: 22 },
  16: { lineHeight: 26 },
  18: { lineHeight: 28 },
  20: { lineHeight: 32 },
  22: { lineHeight: 35 },
  26: { lineHeight: 41 },
  36: { lineHeight: 56 },
  56: { lineHeight: 80 },
};

export const MAX_FONT_SCALE = 1.3;

export const radii = { xs: 3, sm: 8, md: 14, field: 18, card: 20, sheet: 28, full: 9999 };

/** Pass one as `style`: Tailwind's shadow classes are far darker on the phone. */
export const shadows = {
  floating: { boxShadow: '0 4px 14px rgba(13, 27, 30, 0.13)' },
  sheet: { boxShadow: '0 -6px 24px rgba(13, 27, 30, 0.12)' },
  button: { boxShadow: '0 6px 14px rgba(47, 112, 199, 0.26)' },
};

export const motion = { enterDurationMs: 260, enterOffset: 8, pressedScale: 0.98 };
