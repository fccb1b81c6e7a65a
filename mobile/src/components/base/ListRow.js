import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { AppText, SecondaryText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An icon, a caption and a value, with a chevron when the row leads somewhere. */
export function ListRow({ icon, label, value, onPress }) {
  const Container = onPress ? Touchable : View;
  const roleProps = onPress ? { onPress } : { accessible: true, role: 'group' };
  return (
    <Container aria-label={`${label}: ${value}`} style={layout.row} {...roleProps}>
      <Icon name={icon} size={22} />
      <View style={layout.fill}>
        <SecondaryText variant="caption">{label}</SecondaryText>
        <AppText variant="strong">{value}</AppText>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={colors.hint} />}
    </Container>
  );
}
