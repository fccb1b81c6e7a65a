import { calculateTotal } from '@fullflame/domain';
import { View } from 'react-native';
import { useSupplier } from '../../context/SupplierContext';
import { layout } from '../../styles/layout';
import { formatItem } from '../../utils/products';
import { AppText, SecondaryText } from '../base/AppText';
import { Card, Divider } from '../base/Card';
import { ValueRow } from '../base/ValueRow';

/** Items with their prices, delivered quantities and estimated total. */
export function ItemsCard({ items, isEstimateCurrent = true }) {
  const { formatMoney } = useSupplier();
  return (
    <Card title="Cylinders">
      {items.map((item, index) => (
        <View key={index} accessible style={layout.row}>
          <View style={layout.fill}>
            <AppText variant="strong">{formatItem(item)}</AppText>
            {Number.isInteger(item.deliveredQty) && (
              <SecondaryText>
                {item.deliveredQty} of {item.qty} delivered
              </SecondaryText>
            )}
          </View>
          <SecondaryText>{formatMoney(calculateTotal([item]))}</SecondaryText>
        </View>
      ))}
      <Divider />
      <ValueRow
        isTotal={isEstimateCurrent}
        label="Estimated total"
        value={formatMoney(calculateTotal(items))}
      />
    </Card>
  );
}
