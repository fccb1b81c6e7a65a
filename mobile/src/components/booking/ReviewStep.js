import { MAX_LENGTHS } from '@fullflame/domain';
import { SavedAddressDetails } from '../address/SavedAddressDetails';
import { Card } from '../base/Card';
import { Notice } from '../feedback/Notice';
import { FieldFrame } from '../form/FieldFrame';
import { TextField } from '../form/TextField';
import { ItemsCard } from './ItemsCard';
import { PreferredDateField } from './PreferredDateField';

export function ReviewStep({ order, changes, noteForm, onDateChange }) {
  return (
    <>
      {changes.length > 0 && (
        <FieldFrame isRevealed revealedEdge="start">
          <Notice tone="danger" title="Check before you confirm" message={changes.join('\n')} />
        </FieldFrame>
      )}
      {order.items.length > 0 && <ItemsCard items={order.items} />}
      <PreferredDateField date={order.date} onChange={onDateChange} />
      {order.address && (
        <Card title="Deliver to">
          <SavedAddressDetails address={order.address} />
        </Card>
      )}
      <TextField
        form={noteForm}
        name="note"
        label="Note"
        isOptional
        multiline
        placeholder="Anything the driver should know"
        lengthLimit={MAX_LENGTHS.bookingNote}
      />
    </>
  );
}
