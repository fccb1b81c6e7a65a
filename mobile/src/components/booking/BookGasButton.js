import { MAX_ACTIVE_BOOKING_COUNT } from '@fullflame/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActiveBookings } from '../../services/bookings';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { SecondaryText } from '../base/AppText';
import { Button } from '../base/Button';
import { Sheet } from '../layout/Sheet';

/** Starts a booking at `screenName`, or gives the limit message before the customer has entered anything. */
export function BookGasButton({ screenName = 'NewBooking', params, ...buttonProps }) {
  const navigation = useNavigation();
  const isAtLimit = useActiveBookings().data?.length >= MAX_ACTIVE_BOOKING_COUNT;
  const [isLimitShown, setIsLimitShown] = useState(false);
  const hideLimit = () => setIsLimitShown(false);
  return (
    <>
      <Button
        needsConnection
        label="Book gas"
        icon="flame"
        onPress={() => (isAtLimit ? setIsLimitShown(true) : navigation.navigate(screenName, params))}
        {...buttonProps}
      />
      {isLimitShown && (
        <Sheet
          title="Booking limit reached"
          onClose={hideLimit}
          footer={<Button label="OK" onPress={hideLimit} />}
        >
          <SecondaryText variant="input">{ERROR_MESSAGES.booking_limit}</SecondaryText>
        </Sheet>
      )}
    </>
  );
}
