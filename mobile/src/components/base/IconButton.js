import { StyleSheet } from 'react-native';
import { colors, radii } from '../../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  label,
  icon,
  color = colors.text,
  isFilled = true,
  children,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, isFilled && styles.filled]} {...touchableProps}>
      <Icon name={icon} size={isFilled ? 20 : 24} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
  filled: { backgroundColor: colors.control },
});
