import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that threw during rendering, and mounts them again on request. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          illustration="alert-circle-outline"
          title="We lost the beat"
          message="Something went wrong on this screen. Your saved playlists are safe."
        >
          <Button
            variant="primary"
            label="Try again"
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
