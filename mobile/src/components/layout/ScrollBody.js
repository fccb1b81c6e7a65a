import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles/tokens';

/**
 * Provides `setRevealedView(view, edge)`: the body keeps that view on screen, until it is called with `null`.
 * A view that is taller than the viewport shows its `edge`, 'start' or 'end'.
 */
export const RevealContext = createContext(() => {});

/** A screen's scrolling content. With `queries`, pulling down refetches them. */
export function ScrollBody({ queries = [], children }) {
  const scrollView = useRef(null);
  const contentView = useRef(null);
  const revealTarget = useRef({});
  const viewport = useRef({ offset: 0, height: 0 });

  const setRevealedView = useCallback((view, edge) => {
    revealTarget.current = { view, edge };
    // Before the first layout, every view would seem to be off screen.
    if (viewport.current.height === 0) return;
    view?.measureLayout(contentView.current, (left, top, width, height) => {
      const minOffset = top + height + spacing.lg - viewport.current.height;
      const maxOffset = top - spacing.lg;
      const offset =
        edge === 'start'
          ? Math.min(Math.max(viewport.current.offset, minOffset), maxOffset)
          : Math.max(Math.min(viewport.current.offset, maxOffset), minOffset);
      if (offset !== viewport.current.offset) scrollView.current?.scrollTo({ y: offset });
    });
  }, []);

  // The keyboard shrinks the viewport after a field has taken the focus.
  function handleLayout({ nativeEvent }) {
    viewport.current.height = nativeEvent.layout.height;
    setRevealedView(revealTarget.current.view, revealTarget.current.edge);
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(queries)}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
      contentContainerStyle={styles.container}
    >
      <View ref={contentView} collapsable={false} style={styles.content}>
        <RevealContext value={setRevealedView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
