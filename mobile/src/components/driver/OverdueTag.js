import { Tag } from '../base/Tag';

export function OverdueTag() {
  return <Tag label="Overdue" icon="time-outline" tone="danger" />;
}
