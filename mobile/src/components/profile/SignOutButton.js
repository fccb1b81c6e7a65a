import { useState } from 'react';
import { useUnsavedEntries } from '../../hooks/useUnsavedEntries';
import { useSignOut } from '../../services/session';
import { Button } from '../base/Button';
import { Notice } from '../feedback/Notice';
import { ConfirmSheet } from '../layout/ConfirmSheet';

export function SignOutButton() {
  const signOut = useSignOut();
  const unsavedEntries = useUnsavedEntries();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message="You’ll need a new code to sign in again."
          confirmLabel="Yes, sign out"
          cancelLabel="Stay signed in"
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        >
          {unsavedEntries.map(({ name, booking }) => (
            <Notice
              key={name}
              message={`Your entry for ${booking.number} isn’t saved. Signing out erases it.`}
            />
          ))}
        </ConfirmSheet>
      )}
    </>
  );
}
