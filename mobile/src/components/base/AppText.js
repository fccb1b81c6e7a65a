import { Text } from 'react-native';
import { colors, getMaxFontScale, typography } from '../../styles/tokens';

export function AppText({ variant = 'body', color = colors.text, style, ...textProps }) {
  const variantStyle = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[variantStyle, { color }, style]}
      {...textProps}
    />
  );
}

export function SecondaryText(props) {
  return <AppText color={colors.secondary} {...props} />;
}
