/** `unitPrice` is in paise. */
export const PRODUCTS = {
  refill: { name: 'Refill', sizeKg: 14.2, unitPrice: 90_000 },
  smallRefill: { name: 'Refill', sizeKg: 5, unitPrice: 34_000 },
  commercialRefill: { name: 'Commercial refill', sizeKg: 19, unitPrice: 185_000 },
  newCylinder: { name: 'New cylinder', sizeKg: 14.2, unitPrice: 310_000 },
};
