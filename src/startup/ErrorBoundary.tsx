import { onlineManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { Component, type PropsWithChildren } from 'react';

import { deleteStoredCache } from '@/api/cache-persistence';

import { FailureScreen } from './FailureScreen';

async function restartApp() {
  // Cached data may have caused the error. Offline it is all that the member has, so it stays.
  if (onlineManager.isOnline()) await deleteStoredCache();
  await reloadAppAsync();
}

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        icon="construct-outline"
        title="Something went wrong"
        message="Porchlight ran into a problem and needs to restart. Your stays and messages are safe."
        action={{ label: 'Restart Porchlight', onPress: restartApp }}
      />
    );
  }
}
