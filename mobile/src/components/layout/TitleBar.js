import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing, TITLE_BAR_HEIGHT } from '../../styles/tokens';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { NotificationBell } from './NotificationBell';

/** A tab has the bell; any other screen has Back. */
export function TitleBar({ title, isTab }) {
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, isTab && styles.tabInset]}>
      {!isTab && (
        <IconButton label="Back" icon="arrow-back" isFilled={false} onPress={() => navigation.goBack()} />
      )}
      <AppText role="heading" variant="title" style={layout.fill}>
        {title}
      </AppText>
      {isTab && <NotificationBell />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TITLE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  tabInset: { paddingLeft: spacing.lg },
});
