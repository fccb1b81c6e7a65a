import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmSheet } from '../components/layout/ConfirmSheet';

/**
 * Asks before the screen is left while `hasUnsavedInput`. With `onBack`, going back calls it instead of leaving.
 * The screen renders `discardSheet`, and calls `allowLeave()` before it navigates away after a save.
 */
export function useLeaveGuard({ hasUnsavedInput, onBack }) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput || Boolean(onBack), ({ data: { action } }) => {
    if (isLeaveAllowed.current) navigation.dispatch(action);
    else if (onBack) onBack();
    else setBlockedAction(action);
  });

  function allowLeave() {
    isLeaveAllowed.current = true;
  }

  function discardInput() {
    allowLeave();
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { allowLeave, discardSheet };
}
