import { SecondaryText } from './AppText';

export function SectionLabel(props) {
  return <SecondaryText role="heading" aria-level={2} variant="section" {...props} />;
}
