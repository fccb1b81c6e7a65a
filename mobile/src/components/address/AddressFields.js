import { MAX_LENGTHS } from '@fullflame/domain';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ADDRESS_LABEL_PRESETS } from '../../config/labels';
import { layout } from '../../styles/layout';
import { findLabelPreset } from '../../utils/addresses';
import { SectionLabel } from '../base/SectionLabel';
import { Chip } from '../form/Chip';
import { TextField } from '../form/TextField';

// Autocorrect would rewrite the names of streets and people.
const PROPER_NOUN_PROPS = { autoCapitalize: 'words', autoCorrect: false };

function LabelPresets({ form }) {
  const selectedPreset = findLabelPreset(useWatch({ control: form.control, name: 'label' }));
  return (
    <View role="radiogroup" aria-label="Suggested labels" style={layout.wrapRow}>
      {ADDRESS_LABEL_PRESETS.map((preset) => (
        <Chip
          key={preset.label}
          {...preset}
          isSelected={preset === selectedPreset}
          onPress={() => form.setValue('label', preset.label, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </View>
  );
}

export function AddressFields({ form }) {
  const fieldProps = { form, ...PROPER_NOUN_PROPS };
  return (
    <>
      <TextField {...fieldProps} name="label" nextName="line1" label="Label" placeholder="Or type your own">
        <LabelPresets form={form} />
      </TextField>
      <TextField
        {...fieldProps}
        name="line1"
        nextName="line2"
        label="Address line 1"
        placeholder="Flat or house number, street"
        // On Android, `address-line1` and `address-line2` are mapped to the state and city hints.
        autoComplete="street-address"
        textContentType="streetAddressLine1"
      />
      <TextField
        {...fieldProps}
        name="line2"
        nextName="area"
        label="Address line 2"
        isOptional
        placeholder="Building or block"
        autoComplete="off"
        textContentType="streetAddressLine2"
      />
      <TextField {...fieldProps} name="area" nextName="city" label="Area" textContentType="sublocality" />
      <TextField
        {...fieldProps}
        name="city"
        nextName="postalCode"
        label="City"
        textContentType="addressCity"
      />
      <TextField
        {...fieldProps}
        name="postalCode"
        nextName="landmark"
        label="Postal code"
        autoCapitalize="characters"
        autoComplete="postal-code"
        keyboardType="numbers-and-punctuation"
      />
      <TextField
        {...fieldProps}
        name="landmark"
        label="Landmark"
        isOptional
        placeholder="Opposite the post office"
        autoCapitalize="sentences"
        returnKeyType="done"
      />
    </>
  );
}

export function DriverFields({ form }) {
  return (
    <>
      <SectionLabel>For the driver</SectionLabel>
      <TextField
        form={form}
        name="instructions"
        label="Instructions"
        isOptional
        multiline
        placeholder="Floor, lift, gate"
        lengthLimit={MAX_LENGTHS.instructions}
      />
      <TextField
        form={form}
        {...PROPER_NOUN_PROPS}
        name="contactName"
        nextName="contactPhone"
        label="Who to call at the door"
        isOptional
        placeholder="If it isn’t you"
        // Autofill would offer the customer’s own name and number.
        autoComplete="off"
      />
      <TextField
        form={form}
        name="contactPhone"
        label="Their phone number"
        isOptional
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}
