import { DarkTheme } from '@react-navigation/native';
import { DefaultTheme } from 'react-native-paper';
import { colors } from './tokens';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it would bundle the whole package.
export const paperTheme = {
  ...DefaultTheme,
  dark: true,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.background },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentBright,
    background: colors.background,
    card: colors.panel,
    text: colors.text,
    border: colors.outline,
  },
};

/** Google Maps style rules. Buildings and roads stay distinct, since customers place a pin by them. */
export const mapStyle = [
  { elementType: 'geometry', stylers: [{ color: colors.raised }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.text }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
  { featureType: 'landscape.man_made', elementType: 'geometry.stroke', stylers: [{ color: '#55556A' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#1B3028' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#3A3A4C' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#14263A' }] },
];
