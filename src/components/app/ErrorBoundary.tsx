import { Component, type ReactNode } from 'react';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

type Props = { onError: (error: Error) => void; children: ReactNode };
type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="content-cut"
          title="Something came unstitched"
          message="Hemline hit a problem. Your closet and your saved changes are safe."
          action={{ label: 'Reopen Hemline', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
