import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function IconText({ icon, color = colors.secondary, children }) {
  return (
    <View style={styles.row}>
      <Icon allowFontScaling name={icon} size={17} color={color} />
      <AppText color={color} style={layout.shrink}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, flexShrink: 1 },
});
