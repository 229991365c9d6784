import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { FailureScreen } from '../templates/FailureScreen';

/** Replaces `children` with a retry screen after a render error. React logs the error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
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
