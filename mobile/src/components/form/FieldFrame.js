import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/tokens';
import { AppText, SecondaryText } from '../base/AppText';
import { RevealContext } from '../layout/ScrollBody';

/** A label above and an error or hint below a control. While `isRevealed`, all of it is kept on screen. */
export function FieldFrame({ label, hint, errorMessage, isRevealed, children }) {
  const setRevealedView = useContext(RevealContext);
  const frameView = useRef(null);
  useEffect(() => {
    if (!isRevealed) return undefined;
    setRevealedView(frameView.current);
    return () => setRevealedView(null);
  }, [isRevealed, errorMessage, setRevealedView]);

  return (
    <View ref={frameView} collapsable={false} style={styles.frame}>
      {label && <SecondaryText>{label}</SecondaryText>}
      {children}
      {errorMessage ? (
        <AppText role="alert" aria-live="polite" color={colors.danger}>
          {errorMessage}
        </AppText>
      ) : (
        hint && <SecondaryText variant="caption">{hint}</SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
