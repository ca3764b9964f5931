import { useState } from 'react';

import { Banner } from '@/components/common/Banner';
import { useAppSelector } from '@/hooks/useAppStore';
import { useOutbox } from '@/hooks/useOutbox';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { formatCount } from '@/utils/text';

import { RejectedWritesSheet, type RejectedWritesProps } from './RejectedWritesSheet';

function formatOfflineMessage(pendingCount: number): string {
  return pendingCount === 0
    ? 'You’re offline. Showing saved content.'
    : `You’re offline. ${formatCount(pendingCount, 'change')} will sync later.`;
}

/** Says when the app is offline, and when the server has rejected a change. */
export function SyncBanner() {
  const isSignedIn = useAppSelector((state) => state.authentication.status === 'signedIn');
  return isSignedIn ? <SessionBanners /> : null;
}

function SessionBanners() {
  const isOnline = useIsOnline();
  const { pendingCount, rejectedWrites, retryWrite, discardWrite } = useOutbox();

  return (
    <>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message={formatOfflineMessage(pendingCount)} />
      )}
      {rejectedWrites.length > 0 && (
        <RejectionBanner writes={rejectedWrites} onRetry={retryWrite} onDiscard={discardWrite} />
      )}
    </>
  );
}

function RejectionBanner(props: RejectedWritesProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Banner
        tone="error"
        message={`${formatCount(props.writes.length, 'change')} couldn’t be saved.`}
        action={{ label: 'Review', onPress: () => setIsSheetVisible(true) }}
      />
      <RejectedWritesSheet
        {...props}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
