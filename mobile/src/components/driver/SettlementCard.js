import { View } from 'react-native';
import { useSupplier } from '../../context/SupplierContext';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { AppText, SecondaryText } from '../base/AppText';
import { Card, Divider } from '../base/Card';
import { Icon } from '../base/Icon';
import { SectionLabel } from '../base/SectionLabel';
import { ValueRow } from '../base/ValueRow';

export function SettlementCard({
  title,
  totals: { cashCollected, emptiesCollected, cylindersDelivered },
  onPress,
}) {
  const { formatMoney } = useSupplier();
  return (
    <Card onPress={onPress}>
      <View style={layout.spreadRow}>
        <SectionLabel>{title}</SectionLabel>
        {onPress && <Icon name="chevron-forward" size={18} color={colors.hint} />}
      </View>
      <View accessible role="group" aria-label={`Cash collected: ${formatMoney(cashCollected)}`}>
        <AppText variant="display" color={colors.accentBright}>
          {formatMoney(cashCollected)}
        </AppText>
        <SecondaryText>Cash collected</SecondaryText>
      </View>
      <Divider />
      <ValueRow label="Empties collected" value={emptiesCollected} />
      <ValueRow label="Cylinders delivered" value={cylindersDelivered} />
    </Card>
  );
}
