import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useLocale } from '../../i18n/useLocale';
import { TriangleAlertIcon } from '../../theme/icons';
import { EmptyState } from '../molecules/EmptyState';
import { ScrollColumn } from '../templates/ScrollColumn';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Leaves the screen that failed. The children are then rendered again. */
  onRecover?(): void;
}

function ErrorFallback({ onRecover }: { onRecover(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <ScrollColumn>
      <EmptyState
        icon={TriangleAlertIcon}
        tone="amber"
        title={t('errors.crashTitle')}
        body={t('errors.crashBody')}
        actionLabel={t('common.toHome')}
        onAction={onRecover}
      />
    </ScrollColumn>
  );
}

/** The store lives above every boundary, so a rendering error loses no answer. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  private readonly handleRecover = (): void => {
    this.props.onRecover?.();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onRecover={this.handleRecover} />
    ) : (
      this.props.children
    );
  }
}
