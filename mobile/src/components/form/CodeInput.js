import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@fullflame/domain';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';
import { AppText } from '../base/AppText';

/** A whole code that is pasted after some typed digits replaces them. */
function getNextCode(code, text) {
  const insertedCode = text.startsWith(code) ? extractSignInCode(text.slice(code.length)) : '';
  return insertedCode.length === SIGN_IN_CODE_LENGTH ? insertedCode : extractSignInCode(text);
}

/** Six boxes drawn under one invisible input, so that paste and SMS autofill work as in any text field. */
export function CodeInput({ code, editable, onChange }) {
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (unused, index) => (
          <View
            key={index}
            style={[
              styles.box,
              editable && index === code.length && styles.next,
              index < code.length && styles.filled,
            ]}
          >
            <AppText variant="title" color={colors.onAccent}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        autoFocus={editable}
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        // Hides the caret too. `caretHidden` would also disable the Paste menu on Android.
        selectionColor="transparent"
        editable={editable}
        value={code}
        onChangeText={(text) => onChange(getNextCode(code, text))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', justifyContent: 'space-between', gap: 6 },
  box: {
    flex: 1,
    maxWidth: 52,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineEmphasis,
    backgroundColor: colors.raised,
  },
  next: { borderColor: colors.accent },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  input: {
    // iOS sends no touches to a view with an opacity of 0.01 or less.
    opacity: 0.02,
    color: 'transparent',
    // The text is so narrow that a tap on any box puts the caret after the last digit.
    fontSize: 1,
    padding: 0,
  },
});
