import { View } from 'react-native';
import { AppText, SecondaryText } from '../../components/base/AppText';
import { BookGasButton } from '../../components/booking/BookGasButton';
import { BookingCard } from '../../components/booking/BookingCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useSupplier } from '../../context/SupplierContext';
import { useAccount } from '../../services/account';
import { useAddressList } from '../../services/addresses';
import { useActiveBookings } from '../../services/bookings';
import { useProducts } from '../../services/supplier';

export function CustomerHomeScreen() {
  const { supplierName } = useSupplier();
  const { data: account } = useAccount();
  const bookingsQuery = useActiveBookings();
  // Subscribing keeps both queries fresh, so that New booking renders from the cache.
  useProducts();
  useAddressList();

  return (
    <QueryScreen title="Home" query={bookingsQuery} footer={<BookGasButton />}>
      {bookingsQuery.data && account && (
        <View>
          <AppText variant="heading" numberOfLines={2}>
            Hello, {account.name}
          </AppText>
          <SecondaryText>{supplierName}</SecondaryText>
        </View>
      )}
      {bookingsQuery.data?.length === 0 && <EmptyState icon="flame-outline" message="No active bookings." />}
      {bookingsQuery.data?.map((booking) => (
        <BookingCard key={booking.id} booking={booking} showsProgress />
      ))}
    </QueryScreen>
  );
}
