import { Component, type ReactNode } from 'react';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/layout/Screen';

interface BoundaryState {
  hasError: boolean;
}

/** Replaces the navigator after a render error. The open draft stays in the store above it. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title="That screen couldn’t be shown"
          message="Your work has been kept. Try again to go back to your documents."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
