import { useSupplier } from '../../context/SupplierContext';
import { callPhone } from '../../utils/links';
import { CompactButton } from './Button';

export function CallOfficeButton(buttonProps) {
  const { officePhone } = useSupplier();
  return (
    <CompactButton
      label="Call the office"
      icon="call-outline"
      onPress={() => callPhone(officePhone)}
      {...buttonProps}
    />
  );
}
