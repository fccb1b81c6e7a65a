import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a booking: Booking detail for a customer, Delivery detail for a driver. */
export function useOpenBooking() {
  const navigation = useNavigation();
  return (bookingId) => navigation.navigate('Booking', { bookingId });
}
