import { ACTIVE_STATUSES } from '@fullflame/domain';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { getFirstName } from '../../utils/text';
import { AppText } from '../base/AppText';
import { ProgressSegments } from '../base/ProgressSegments';

function describeProgress({ status, driverName }) {
  if (status === 'requested') return 'Waiting for the office to confirm';
  if (status === 'confirmed') return 'The office is finding a driver';
  return `${getFirstName(driverName)} ${status === 'assigned' ? 'will deliver your gas' : 'is on the way'}`;
}

/** The step bar of an active booking; the last step is the delivery. It renders nothing for a closed booking. */
export function BookingProgress({ booking }) {
  const stepIndex = ACTIVE_STATUSES.indexOf(booking.status);
  if (stepIndex === -1) return null;
  return (
    <View style={layout.stack}>
      <AppText variant="heading">{describeProgress(booking)}</AppText>
      <ProgressSegments stepIndex={stepIndex} stepCount={ACTIVE_STATUSES.length + 1} />
    </View>
  );
}
