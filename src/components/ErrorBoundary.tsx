import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorIllustration } from '../assets/illustrations/ErrorIllustration';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

function ErrorFallback({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation('common');
  return (
    <Screen>
      <EmptyState
        illustration={<ErrorIllustration />}
        title={t('unexpectedError.title')}
        message={t('unexpectedError.message')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Needs the safe area and i18n providers above it. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
