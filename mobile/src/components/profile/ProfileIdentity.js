import { formatPhoneNumber } from '@fullflame/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, gradients, spacing } from '../../styles/tokens';
import { getInitials } from '../../utils/text';
import { AppText, SecondaryText } from '../base/AppText';

const AVATAR_SIZE = 96;
const LONG_NAME_LENGTH = 28;

export function ProfileIdentity({ account: { name, phone } }) {
  return (
    <View style={styles.row}>
      <LinearGradient colors={gradients.card} style={styles.avatar}>
        <AppText aria-hidden variant="display" color={colors.accentBright}>
          {getInitials(name)}
        </AppText>
      </LinearGradient>
      <View style={[layout.fill, layout.tightStack]}>
        <AppText variant={name.length > LONG_NAME_LENGTH ? 'strong' : 'heading'}>{name}</AppText>
        <SecondaryText>{formatPhoneNumber(phone)}</SecondaryText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outlineEmphasis,
  },
});
