import { useEffect, useRef, useState } from 'react';
import { spacing } from '../styles/tokens';

/** `revealAddress(saved)` scrolls the list at `listRef` to the result of a write, once `rows` reflects that write. */
export function useAddressReveal(rows) {
  const listRef = useRef(null);
  const [target, setTarget] = useState(null);
  const index = rows.findIndex(({ id, isDefault }) => id === target?.id && isDefault === target.isDefault);
  useEffect(() => {
    if (index === -1) return;
    listRef.current.scrollToIndex({ index, viewOffset: -spacing.lg });
    setTarget(null);
  }, [index]);
  return { listRef, revealAddress: setTarget };
}
