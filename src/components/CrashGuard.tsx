import { Component, type ReactNode } from 'react';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

interface CrashGuardProps {
  /** Moves away from what crashed, before the content is drawn again. */
  onLeave(): void;
  children: ReactNode;
}

export class CrashGuard extends Component<CrashGuardProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  private readonly leave = (): void => {
    this.props.onLeave();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen title="Paidmark">
        <EmptyState
          icon="alarm"
          tone="amber"
          title="Something went wrong"
          detail="This screen stopped working. Everything that you saved is safe."
          action={{ label: 'Back to Dashboard', onPress: this.leave }}
        />
      </Screen>
    );
  }
}
