import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { StandaloneScreen } from './screens/StandaloneScreen';

function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();

  return (
    <StandaloneScreen>
      <EmptyState
        illustration="ringBuoy"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </StandaloneScreen>
  );
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
