import type { PropsWithChildren, ReactNode } from 'react';
import { Component } from 'react';

import { i18n } from '@/translations/i18n';
import { logger } from '@/utils/logger';

import { CenteredState } from './CenteredState';
import { Screen } from './Screen';

export interface ErrorBoundaryProps extends PropsWithChildren {
  /** Replaces the full-screen error state. */
  fallback?: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces a screen that throws, so that the rest of the app stays usable. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    logger.error('screen failed to render', error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    if (this.props.fallback) {
      return this.props.fallback;
    }
    return (
      <Screen title={i18n.t('common.appName')}>
        <CenteredState
          icon="alert-triangle"
          title={i18n.t('common.screenError.title')}
          message={i18n.t('common.screenError.message')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ hasFailed: false }),
          }}
        />
      </Screen>
    );
  }
}
