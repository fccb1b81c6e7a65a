import { formatPhoneNumber } from '@fullflame/domain';
import { IconText } from '../base/IconText';

export function DoorContactLine({ address: { contactName, contactPhone } }) {
  const text = [contactName, contactPhone && formatPhoneNumber(contactPhone)].filter(Boolean).join(' · ');
  return text ? <IconText icon="call-outline">{text}</IconText> : null;
}
