import { useQueryClient } from '@tanstack/react-query';
import { Component } from 'react';
import { useIsOnline } from '../../services/deviceState';
import { removeUserQueries } from '../../services/queryCache';
import { CallOfficeButton } from '../base/CallOfficeButton';
import { EmptyState } from '../feedback/EmptyState';
import { RetryButton } from '../feedback/RetryButton';
import { Screen } from './Screen';

function RenderErrorScreen({ onReset }) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function retryRender() {
    // A cached reply may be the cause, and would throw again. Offline, nothing could replace the cache.
    if (isOnline) removeUserQueries(queryClient);
    onReset();
  }

  return (
    <Screen>
      <EmptyState icon="alert-circle-outline" message="Something went wrong.">
        <RetryButton onPress={retryRender} />
        <CallOfficeButton />
      </EmptyState>
    </Screen>
  );
}

/** An uncaught render exception closes a release build. Retry mounts `children` again, keeping the sign-in and drafts. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onReset={() => this.setState({ hasError: false })} />;
  }
}
