import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that failed to render, and offers to mount them again from their initial state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen isFullWidth>
        <ErrorState
          title="Something went wrong"
          message="This screen stopped working. Your saved documents are safe."
          actions={
            <Button label="Back to Convert" onPress={() => this.setState({ hasError: false })} />
          }
        />
      </Screen>
    );
  }
}
