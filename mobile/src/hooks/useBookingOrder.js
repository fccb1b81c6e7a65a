import { useEffect, useState } from 'react';
import { useSupplier } from '../context/SupplierContext';
import { buildOrder, listOrderChanges } from '../utils/bookingOrder';

/**
 * The order of New booking. `params.items` gives the initial quantities, and `params.addressId` selects an address
 * whenever it changes. `changes` lists what differs from the order at the last `markReviewed()`.
 */
export function useBookingOrder({ params, products, addresses }) {
  const supplier = useSupplier();
  const [quantities, setQuantities] = useState(() =>
    Object.fromEntries((params.items ?? []).map(({ productId, qty }) => [productId, qty])),
  );
  const [addressId, setAddressId] = useState(params.addressId);
  const [date, setDate] = useState(supplier.today);
  const [reviewedOrder, setReviewedOrder] = useState(null);
  useEffect(() => setAddressId(params.addressId), [params.addressId]);

  const order = buildOrder({ quantities, addressId, date }, { products, addresses, today: supplier.today });

  return {
    order,
    changes: reviewedOrder ? listOrderChanges(reviewedOrder, order, supplier) : [],
    setQuantity: (productId, qty) => setQuantities({ ...quantities, [productId]: qty }),
    selectAddress: setAddressId,
    selectDate(nextDate) {
      setDate(nextDate);
      setReviewedOrder({ ...reviewedOrder, date: nextDate });
    },
    markReviewed() {
      // From here on, neither a new default address nor a product that returns may alter the order.
      setAddressId(order.address.id);
      setQuantities(Object.fromEntries(order.items.map(({ id, qty }) => [id, qty])));
      setReviewedOrder(order);
    },
  };
}
