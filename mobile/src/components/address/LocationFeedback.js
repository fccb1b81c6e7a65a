import { useAdapters } from '../../context/ServicesContext';
import { CompactButton } from '../base/Button';
import { Notice } from '../feedback/Notice';

const MAX_ACCURACY_METERS = 100;

const FAILURE_MESSAGES = {
  denied: 'You didn’t allow location. The address works without it.',
  blocked: 'Location is blocked for Fullflame. Allow it in Settings.',
  disabled: 'Location is turned off on this phone. Turn it on and try again.',
  unavailable: 'We couldn’t find your location. Try again near a window or outdoors.',
};

function describeResult({ status, accuracy, hasMap }) {
  if (FAILURE_MESSAGES[status]) return { tone: 'danger', message: FAILURE_MESSAGES[status] };
  if (!accuracy) return null;
  if (accuracy <= MAX_ACCURACY_METERS) return { tone: 'success', message: `Accurate to about ${accuracy} m` };
  return {
    title: `Only accurate to about ${accuracy} m`,
    message: hasMap
      ? 'Adjust the pin so that it sits on your door.'
      : 'Try again outdoors, or remove the pin.',
  };
}

/** Why "Use my location" failed, or how accurate its fix is. */
export function LocationFeedback({ status, accuracy }) {
  const { location, MapView } = useAdapters();
  const noticeProps = describeResult({ status, accuracy, hasMap: Boolean(MapView) });
  if (!noticeProps) return null;
  return (
    <Notice {...noticeProps}>
      {status === 'blocked' && <CompactButton label="Open Settings" onPress={location.openSettings} />}
    </Notice>
  );
}
