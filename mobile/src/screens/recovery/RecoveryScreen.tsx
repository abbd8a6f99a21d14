import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {ErrorState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';

export function RecoveryScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Sorry about that. Your basket, favourites and price alerts are safe."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
