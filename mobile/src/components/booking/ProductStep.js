import { MAX_ITEM_QUANTITY, MAX_TOTAL_QUANTITY, sumQuantities } from '@fullflame/domain';
import { useWindowDimensions } from 'react-native';
import { useSupplier } from '../../context/SupplierContext';
import { formatProductName } from '../../utils/products';
import { SecondaryText } from '../base/AppText';
import { CallOfficeButton } from '../base/CallOfficeButton';
import { Card } from '../base/Card';
import { EmptyState } from '../feedback/EmptyState';
import { Stepper } from '../form/Stepper';
import { CylinderGraphic } from './CylinderGraphic';

// In a narrower window, the graphic would reduce a product's name to one word per line.
const MIN_WINDOW_WIDTH_FOR_GRAPHIC = 360;

export function ProductStep({ products, items, onQuantityChange }) {
  const { formatMoney } = useSupplier();
  const showsGraphic = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_GRAPHIC;
  if (products.length === 0) {
    return (
      <EmptyState icon="flame-outline" message="No cylinders are on sale right now.">
        <CallOfficeButton />
      </EmptyState>
    );
  }

  const remainingQuantity = MAX_TOTAL_QUANTITY - sumQuantities(items);
  return (
    <>
      {products.map((product) => {
        const qty = items.find(({ id }) => id === product.id)?.qty ?? 0;
        return (
          <Card key={product.id} isHighlighted={qty > 0}>
            <Stepper
              graphic={showsGraphic && <CylinderGraphic sizeKg={product.sizeKg} isSelected={qty > 0} />}
              label={formatProductName(product)}
              hint={formatMoney(product.unitPrice)}
              value={qty}
              max={Math.min(MAX_ITEM_QUANTITY, qty + remainingQuantity)}
              onChange={(nextQty) => onQuantityChange(product.id, nextQty)}
            />
          </Card>
        );
      })}
      <SecondaryText>
        Up to {MAX_ITEM_QUANTITY} of each, and {MAX_TOTAL_QUANTITY} in one booking.
      </SecondaryText>
    </>
  );
}
