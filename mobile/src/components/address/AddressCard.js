import { View } from 'react-native';
import { useIsOnline } from '../../services/deviceState';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { CompactButton } from '../base/Button';
import { Card } from '../base/Card';
import { IconButton } from '../base/IconButton';
import { Tag } from '../base/Tag';
import { SavedAddressDetails } from './SavedAddressDetails';

/** `pendingDefaultId` is the address that a running request makes the default, or `null`. */
export function AddressCard({ address, isJustSaved, pendingDefaultId, onEdit, onSetDefault, onDelete }) {
  const isOnline = useIsOnline();
  const { id, label, isDefault } = address;
  return (
    <Card role="group" aria-label={label} isHighlighted={isDefault}>
      <SavedAddressDetails
        address={address}
        extraTag={isJustSaved && <Tag label="Saved" icon="checkmark" tone="success" />}
      />
      <View style={layout.tightRow}>
        <View style={[layout.fill, layout.wrapRow]}>
          <CompactButton needsConnection label="Edit" aria-label={`Edit ${label}`} onPress={onEdit} />
          {!isDefault && (
            <CompactButton
              needsConnection
              label="Set as default"
              aria-label={`Set as default: ${label}`}
              isBusy={pendingDefaultId === id}
              disabled={pendingDefaultId !== null && pendingDefaultId !== id}
              onPress={onSetDefault}
            />
          )}
        </View>
        {/* The sheet returns the focus here. Without the key, a recycled card would take it to another address. */}
        <IconButton
          key={id}
          label={`Delete ${label}`}
          icon="trash-outline"
          color={colors.danger}
          disabled={!isOnline}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}
