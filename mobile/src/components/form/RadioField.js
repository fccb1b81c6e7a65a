import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { FieldFrame } from './FieldFrame';
import { RadioOption } from './RadioOption';

/** A radio group bound to the field `name` of `form`. `labelsByValue` gives its options. */
export function RadioField({ form, name, label, labelsByValue }) {
  const { field, fieldState, formState } = useController({ control: form.control, name });
  return (
    // The key makes each refused submit scroll to the error again.
    <FieldFrame
      key={formState.submitCount}
      label={label}
      errorMessage={fieldState.error?.message}
      isRevealed={fieldState.invalid}
    >
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {Object.entries(labelsByValue).map(([value, optionLabel]) => (
          <RadioOption
            key={value}
            label={optionLabel}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
