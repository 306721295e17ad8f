import { Component, type PropsWithChildren } from 'react';
import { CrashView } from './CrashView';

/** Sits inside the store's provider, so that recovery keeps the session, drafts and outbox. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  state = { hasError: false, hasRecovered: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <CrashView
        isRepeated={this.state.hasRecovered}
        onRecover={() => this.setState({ hasError: false, hasRecovered: true })}
      />
    );
  }
}
