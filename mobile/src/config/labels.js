export const STATUS_TAGS = {
  requested: { label: 'Requested', tone: 'accent', icon: 'time-outline' },
  confirmed: { label: 'Confirmed', tone: 'info', icon: 'checkmark' },
  assigned: { label: 'Assigned', tone: 'info', icon: 'person-outline' },
  out_for_delivery: { label: 'Out for delivery', tone: 'accent', icon: 'navigate-outline' },
  delivered: { label: 'Delivered', tone: 'success', icon: 'checkmark-circle-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle-outline' },
};

export const PAYMENT_MODE_LABELS = { cash: 'Cash', prepaid: 'Prepaid / online', none: 'None' };

export const FAIL_REASON_LABELS = {
  customer_absent: 'Customer absent',
  wrong_address: 'Wrong address',
  refused: 'Refused',
  other: 'Other',
};

export const ADDRESS_LABEL_PRESETS = [
  { label: 'Home', icon: 'home-outline' },
  { label: 'Work', icon: 'briefcase-outline' },
  { label: 'Shop', icon: 'storefront-outline' },
];
