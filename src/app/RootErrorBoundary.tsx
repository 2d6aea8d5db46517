import {Component, type ReactNode} from 'react';

import {FailureScreen} from './FailureScreen';

interface ErrorState {
  hasError: boolean;
}

export class RootErrorBoundary extends Component<{children: ReactNode}, ErrorState> {
  state: ErrorState = {hasError: false};

  static getDerivedStateFromError(): ErrorState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your saved reports and drafts are still on this phone."
        onRetry={() => this.setState({hasError: false})}
      />
    );
  }
}
