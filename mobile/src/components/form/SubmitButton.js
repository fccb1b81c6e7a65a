import { Button } from '../base/Button';
import { WriteErrorNotice } from '../feedback/WriteErrorNotice';

/** The button of a `useWrite` result: busy while it runs, disabled offline, and Retry under its error. */
export function SubmitButton({ write, label, error = write.error, ...buttonProps }) {
  return (
    <>
      <WriteErrorNotice error={error} />
      <Button
        needsConnection
        isBusy={write.isPending}
        label={error?.isRetryable ? 'Retry' : label}
        {...buttonProps}
      />
    </>
  );
}
