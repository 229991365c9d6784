import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { FailureScreen } from '../templates/FailureScreen';

interface ErrorBoundaryProps {
  /** Replaces the retry screen. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Replaces `children` with a retry screen after a render error. React logs the error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    if (this.props.fallback !== undefined) {
      return this.props.fallback;
    }
    return (
      <Translation>
        {t => (
          <FailureScreen
            title={t('common.failures.crashTitle')}
            message={t('common.failures.crashMessage')}
            onRetry={() => this.setState({ hasError: false })}
          />
        )}
      </Translation>
    );
  }
}
