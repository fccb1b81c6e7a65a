import { getErrorMessage } from '../../utils/errorMessages';
import { Notice } from './Notice';

export function WriteErrorNotice({ error }) {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
