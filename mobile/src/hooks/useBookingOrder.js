import { useEffect, useState } from 'react';
import { useSupplier } from '../context/SupplierContext';
import { buildOrder, listOrderChanges } from '../utils/bookingOrder';

/**
 * The order of New booking. `params.items` gives the initial quantities, and `params.addressId` selects an address
 * whenever it changes. `changes` lists what differs from the items, address and date that the customer last accepted.
 */
export function useBookingOrder({ params, products, addresses }) {
  const supplier = useSupplier();
  const [quantities, setQuantities] = useState(() =>
    Object.fromEntries((params.items ?? []).map(({ productId, qty }) => [productId, qty])),
  );
  const [addressId, setAddressId] = useState(params.addressId);
  const [date, setDate] = useState(supplier.today);
  const [acceptedItems, setAcceptedItems] = useState([]);
  const [acceptedAddress, setAcceptedAddress] = useState(null);
  useEffect(() => setAddressId(params.addressId), [params.addressId]);

  const order = buildOrder({ quantities, addressId, date }, { products, addresses, today: supplier.today });
  const acceptedOrder = { items: acceptedItems, address: acceptedAddress, date };

  return {
    order,
    changes: acceptedAddress ? listOrderChanges(acceptedOrder, order, supplier) : [],
    setQuantity: (productId, qty) => setQuantities({ ...quantities, [productId]: qty }),
    selectAddress: setAddressId,
    selectDate: setDate,
    acceptItems() {
      // A withdrawn product that returns must not rejoin the order.
      setQuantities(Object.fromEntries(order.items.map(({ id, qty }) => [id, qty])));
      setAcceptedItems(order.items);
    },
    acceptAddress() {
      // A new default address must not replace the accepted one.
      setAddressId(order.address.id);
      setAcceptedAddress(order.address);
    },
  };
}
