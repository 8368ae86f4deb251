import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { RetryButton } from '../../ui/retry-button';
import { Sheet } from '../../ui/sheet';
import { StatusView } from '../../ui/status-view';

/** Replaces a sheet that threw while rendering. Play and a running recording are not affected. */
export function SheetErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Sheet title="Sorry" testID="sheet-error-screen">
      <StatusView
        kind="error"
        title="This screen ran into a problem"
        message="Try again, or close it and keep playing."
      >
        <RetryButton onRetry={retry} />
      </StatusView>
    </Sheet>
  );
}
