import { STATUS_TAGS } from '../../config/labels';
import { Tag } from '../base/Tag';

export function StatusTag({ status }) {
  return <Tag {...STATUS_TAGS[status]} />;
}
