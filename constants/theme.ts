export const LIGHT_COLORS = {
  background: '#F2F5F8',
  surface: '#FFFFFF',
  surfaceVariant: '#E8ECF1',
  border: '#D5DBE3',
  text: '#111B29',
  textSecondary: '#566274',
  primary: '#134686',
  onPrimary: '#FFFFFF',
  accent: '#0F62B0',
  accentContainer: '#E3EFFD',
  success: '#17713C',
  successContainer: '#E1F4E7',
  warning: '#7A5600',
  warningContainer: '#FFF2CC',
  error: '#B3202A',
  errorContainer: '#FDE6E7',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0C121B',
  surface: '#17202D',
  surfaceVariant: '#222D3D',
  border: '#2E3A4C',
  text: '#EDF1F7',
  textSecondary: '#A0ADBF',
  primary: '#8DBDFA',
  onPrimary: '#07203F',
  accent: '#8DBDFA',
  accentContainer: '#1B3250',
  success: '#74D69A',
  successContainer: '#143323',
  warning: '#F2C95E',
  warningContainer: '#382D0E',
  error: '#FF9A9F',
  errorContainer: '#41191D',
};

/** Colours that are the same in both appearances, such as the ground of a signature or a photo. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
} as const;

/** The colours offered for a company's PDFs, by the name that the user sees. */
export const BRAND_COLORS = {
  Navy: LIGHT_COLORS.primary,
  Blue: LIGHT_COLORS.accent,
  Teal: '#0B6E75',
  Green: '#17713C',
  Olive: '#5B6B16',
  Orange: '#B4500A',
  Red: '#B3202A',
  Burgundy: '#7A1F3D',
  Purple: '#5B3491',
  Charcoal: '#2B3440',
} as const;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = {
  chip: 6,
  pill: 10,
  tile: 10,
  card: 12,
  field: 12,
  button: 12,
  sheet: 24,
} as const;

export const SIZES = {
  button: 52,
  field: 48,
  touchTarget: 48,
  tile: 40,
  pill: 36,
  header: 56,
  maxContentWidth: 640,
} as const;

export const SHADOWS = {
  card: '0 2px 8px rgba(0, 0, 0, 0.04)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.22)',
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;

export const FONTS = { regular: 'Roboto_400Regular', medium: 'Roboto_500Medium' } as const;

export const TYPOGRAPHY = {
  headline: { fontFamily: FONTS.medium, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
/** Bars stay on screen while the content scrolls, so their text scales less. */
export const MAX_BAR_FONT_SCALE = 1.4;
