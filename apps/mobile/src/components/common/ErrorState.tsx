import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'This didn’t load',
  message = 'Nothing was lost. Please try again.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      illustration="error"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
