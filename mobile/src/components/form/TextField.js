import { countCodePoints } from '@fullflame/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { colors, getMaxFontScale, radii, spacing, typography } from '../../styles/tokens';
import { AppText } from '../base/AppText';
import { FieldFrame } from './FieldFrame';

// Android draws the highlight in exactly the given colour, so an opaque accent would hide the selected text.
const SELECTION_COLORS = Platform.select({
  android: {
    selectionColor: colors.selection,
    selectionHandleColor: colors.accent,
    cursorColor: colors.accent,
  },
  default: { selectionColor: colors.accent },
});

/**
 * A text input bound to the field `name` of a react-hook-form `form`. The return key moves to `nextName`.
 * `lengthLimit` shows a counter; it never truncates, so pasted text is not lost. `children` go above the input.
 */
export function TextField({
  form,
  name,
  nextName,
  label,
  isOptional,
  hint,
  lengthLimit,
  prefix,
  children,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const fullLabel = isOptional ? `${label} (optional)` : label;
  const counter = lengthLimit && `${countCodePoints(field.value.trim())} of ${lengthLimit} characters`;
  const nextFieldProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };

  return (
    <FieldFrame
      label={fullLabel}
      hint={(field.value && counter) || hint}
      errorMessage={fieldState.error?.message}
      isRevealed={isFocused}
    >
      {children}
      <View style={[styles.box, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        {prefix && (
          <AppText variant="strong" style={styles.prefix}>
            {prefix}
          </AppText>
        )}
        <TextInput
          ref={field.ref}
          aria-label={fullLabel}
          accessibilityHint={fieldState.error?.message}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.hint}
          {...SELECTION_COLORS}
          maxFontSizeMultiplier={getMaxFontScale(typography.input.fontSize)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...nextFieldProps}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outlineEmphasis,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  prefix: { paddingHorizontal: spacing.md, borderRightWidth: 1, borderRightColor: colors.outlineEmphasis },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: spacing.md,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Longer text scrolls inside the input, which keeps the caret above the keyboard.
  multiline: { minHeight: 92, maxHeight: 160, textAlignVertical: 'top' },
});
