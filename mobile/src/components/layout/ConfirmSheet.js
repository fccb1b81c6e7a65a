import { SecondaryText } from '../base/AppText';
import { Button } from '../base/Button';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from './Sheet';

/** Asks before an action. With `write`, it shows that write's progress and error, and stays open while it runs. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  write,
  onConfirm,
  onClose,
  children,
}) {
  const confirmProps = { label: confirmLabel, variant: confirmVariant, onPress: onConfirm };
  const closeWhenIdle = () => !write?.isPending && onClose();
  return (
    <Sheet
      title={title}
      onClose={closeWhenIdle}
      footer={
        <>
          {write ? <SubmitButton write={write} {...confirmProps} /> : <Button {...confirmProps} />}
          <Button label={cancelLabel} variant="secondary" onPress={closeWhenIdle} />
        </>
      }
    >
      {message && <SecondaryText variant="input">{message}</SecondaryText>}
      {children}
    </Sheet>
  );
}
