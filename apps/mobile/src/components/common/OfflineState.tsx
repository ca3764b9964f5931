import { EmptyState } from './EmptyState';

interface OfflineStateProps {
  message?: string;
}

/** For content that is not on the device yet. */
export function OfflineState({
  message = 'This will load when you reconnect.',
}: OfflineStateProps) {
  return <EmptyState illustration="offline" title="No connection" message={message} />;
}
