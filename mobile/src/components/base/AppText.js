import { Text } from 'react-native';
import { colors, LARGE_TEXT_MAX_SCALE, typography } from '../../styles/tokens';

export function AppText({ variant = 'body', color = colors.text, style, ...textProps }) {
  const variantStyle = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontSize >= typography.title.fontSize ? LARGE_TEXT_MAX_SCALE : 2}
      style={[variantStyle, { color }, style]}
      {...textProps}
    />
  );
}

export function SecondaryText(props) {
  return <AppText color={colors.secondary} {...props} />;
}
