export type ColorScheme = 'light' | 'dark';

const darkColors = {
  background: '#18191B',
  surface: '#26282B',
  surfaceRaised: '#35383C',
  border: '#3A3D42',
  text: '#F5F6F7',
  textMuted: '#A9AEB6',
  accent: '#FF8A3D',
  onAccent: '#1F1004',
  success: '#4CD68F',
  info: '#6CB0FF',
  warning: '#F5C542',
  danger: '#FF8080',
  canvasTop: '#3B4048',
  canvasBottom: '#1B1D21',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

export const palettes: Record<ColorScheme, ThemeColors> = {
  dark: darkColors,
  light: {
    background: '#F5F6F8',
    surface: '#FFFFFF',
    surfaceRaised: '#ECEEF1',
    border: '#DCE0E5',
    text: '#14161A',
    textMuted: '#5A626D',
    accent: '#B8440A',
    onAccent: '#FFFFFF',
    success: '#12703F',
    info: '#1A5FC4',
    warning: '#805B00',
    danger: '#BE2424',
    canvasTop: '#F7F8FB',
    canvasBottom: '#CCD4DE',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { xs: 6, sm: 10, md: 12, lg: 16, xl: 20, full: 999 } as const;

export const typeScale = {
  caption: { fontSize: 11, lineHeight: 14 },
  footnote: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 20 },
  headline: { fontSize: 17, lineHeight: 22 },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  largeTitle: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  display: { fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
} as const;

/** Each value is both the file name, which Android matches, and the PostScript name, which iOS matches. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.25)';

/** Appends an alpha channel, from 0 to 1, to a `#RRGGBB` colour. */
export function applyAlpha(color: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return color + alphaByte.toString(16).padStart(2, '0');
}
