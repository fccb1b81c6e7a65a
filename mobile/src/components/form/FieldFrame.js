import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../styles/tokens';
import { AppText, SecondaryText } from '../base/AppText';
import { RevealContext } from '../layout/ScrollBody';

/**
 * A label above and an error or hint below a control. While `isRevealed`, all of it is kept on screen. If it does
 * not fit, its `revealedEdge` is: by default the end, where a field has its input and error.
 */
export function FieldFrame({ label, hint, errorMessage, isRevealed, revealedEdge = 'end', children }) {
  const setRevealedView = useContext(RevealContext);
  const frameView = useRef(null);
  // A multiline input grows as its text does.
  const [height, setHeight] = useState(0);
  // Of several errors, only that of the focused field is spoken: each announcement interrupts the previous one.
  useAnnouncement(isRevealed && errorMessage);
  useEffect(() => {
    if (!isRevealed) return undefined;
    setRevealedView(frameView.current, revealedEdge);
    return () => setRevealedView(null);
  }, [isRevealed, revealedEdge, errorMessage, height, setRevealedView]);

  return (
    <View
      ref={frameView}
      collapsable={false}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
    >
      {label && <SecondaryText>{label}</SecondaryText>}
      {children}
      {errorMessage ? (
        <AppText role="alert" color={colors.danger}>
          {errorMessage}
        </AppText>
      ) : (
        hint && <SecondaryText variant="caption">{hint}</SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
