import { Component, type ReactNode } from 'react';

import { logError } from '@/services/logError';

type Props = { renderFallback(resetError: () => void): ReactNode; children: ReactNode };

export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    logError('Rendering', error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
