import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ComponentType, type ReactNode } from 'react';
import { useLocale } from '../../i18n/LocaleContext';
import { Button } from '../atoms/Button';
import { Card } from '../atoms/Card';
import { EmptyState } from '../molecules/EmptyState';
import { FailureScreen } from '../templates/FailureScreen';

export interface FallbackProps {
  onRetry(): void;
}

interface ErrorBoundaryProps {
  /** Without it, an error renders nothing instead of `children`. */
  Fallback?: ComponentType<FallbackProps>;
  children: ReactNode;
}

/** Replaces `children` with `Fallback` after a render error. React logs the error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { Fallback, children } = this.props;
    return this.state.hasError
      ? Fallback && <Fallback onRetry={() => this.setState({ hasError: false })} />
      : children;
  }
}

export function CrashCard({ onRetry }: FallbackProps) {
  const { t } = useLocale();
  return (
    <Card>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.failures.crashTitle')}
        message={t('common.failures.crashMessage')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Card>
  );
}

export function CrashedApp({ onRetry }: FallbackProps) {
  const { t } = useLocale();
  return (
    <FailureScreen
      title={t('common.failures.crashTitle')}
      message={t('common.failures.crashMessage')}
      onRetry={onRetry}
    />
  );
}
