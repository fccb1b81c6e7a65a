import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { radii, spacing, tones } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Tag({ label, icon, tone }) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="tag" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
});
