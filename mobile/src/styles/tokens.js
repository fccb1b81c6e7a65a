export const colors = {
  background: '#0A0A0F',
  panel: '#13131A',
  raised: '#1C1C26',
  control: '#242432',
  outline: 'rgba(255,255,255,0.07)',
  outlineEmphasis: 'rgba(255,255,255,0.13)',
  scrim: 'rgba(0,0,0,0.7)',
  accent: '#C9A84C',
  accentBright: '#E8C76B',
  selection: 'rgba(201,168,76,0.4)',
  onAccent: '#000000',
  text: '#F0EFE8',
  secondary: '#9997A0',
  hint: '#8E8C98',
  success: '#34C97E',
  info: '#6FAAE6',
  danger: '#F07A7A',
};

/** A foreground colour with the tint that it stands on. */
export const tones = {
  accent: { color: colors.accentBright, tint: 'rgba(201,168,76,0.18)' },
  success: { color: colors.success, tint: 'rgba(52,201,126,0.15)' },
  info: { color: colors.info, tint: 'rgba(111,170,230,0.15)' },
  danger: { color: colors.danger, tint: 'rgba(240,122,122,0.15)' },
  neutral: { color: colors.secondary, tint: colors.control },
};

export const gradients = {
  accent: [colors.accent, colors.accentBright],
  card: [colors.raised, colors.panel],
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { input: 14, tile: 16, card: 22, sheet: 28, pill: 30 };

export const MIN_TOUCH_SIZE = 44;
export const TITLE_BAR_HEIGHT = 60;

/** Body text follows the system font up to 200%. Larger text grows less, so that titles stay the largest. */
export function getMaxFontScale(fontSize) {
  return Math.min(Math.max(32 / fontSize, 1.3), 2);
}

// Android selects a bundled font's weight by family name, so no style sets fontWeight.
export const typography = {
  display: { fontFamily: 'Manrope_800ExtraBold', fontSize: 34, letterSpacing: -1 },
  title: { fontFamily: 'Manrope_700Bold', fontSize: 26, letterSpacing: -0.7 },
  heading: { fontFamily: 'Manrope_700Bold', fontSize: 20, letterSpacing: -0.3 },
  section: { fontFamily: 'Manrope_700Bold', fontSize: 13, letterSpacing: 1.6, textTransform: 'uppercase' },
  button: { fontFamily: 'Manrope_700Bold', fontSize: 16 },
  strong: { fontFamily: 'Manrope_600SemiBold', fontSize: 16 },
  input: { fontFamily: 'Manrope_500Medium', fontSize: 16 },
  label: { fontFamily: 'Manrope_700Bold', fontSize: 14 },
  body: { fontFamily: 'Manrope_500Medium', fontSize: 14 },
  tag: { fontFamily: 'Manrope_700Bold', fontSize: 12 },
  caption: { fontFamily: 'Manrope_400Regular', fontSize: 12 },
};
