import type { ReactElement } from 'react';
import { Button } from './button';

/** The action of an error `StatusView`. */
export function RetryButton({ onRetry }: { onRetry: () => Promise<unknown> }): ReactElement {
  return (
    <Button
      testID="retry-button"
      label="Try again"
      variant="primary"
      onPress={() => void onRetry()}
    />
  );
}
