import { useRef } from 'react';
import { ActivityIndicator, View } from 'react-native';

const PULL_DISTANCE = 80;
// A pull would select text, and the next one would drag that selection instead of refreshing.
const UNSELECTABLE = { userSelect: 'none' };

/** Fires `onRefresh` when the mouse drags down a list that is at its top. On the web it wraps the scroll view. */
export function RefreshControl({ refreshing, onRefresh, tintColor, style, children }) {
  const pullStartY = useRef(null);

  function startPull({ currentTarget, clientY }) {
    pullStartY.current = currentTarget.lastElementChild.scrollTop === 0 ? clientY : null;
  }

  function continuePull({ currentTarget, clientY, buttons, pointerId }) {
    if (!buttons || pullStartY.current === null || clientY - pullStartY.current < PULL_DISTANCE) return;
    pullStartY.current = null;
    // Capturing the pointer keeps the release from clicking the row under it.
    currentTarget.setPointerCapture(pointerId);
    onRefresh();
  }

  return (
    <View style={[style, UNSELECTABLE]} onPointerDown={startPull} onPointerMove={continuePull}>
      {refreshing && <ActivityIndicator aria-label="Refreshing" color={tintColor} style={{ padding: 8 }} />}
      {children}
    </View>
  );
}
