import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { IsAppCoveredContext, useAppLock } from '@/hooks/useAppLock';
import { useBackHandler } from '@/hooks/useBackHandler';

import { LockCover } from './LockCover';

interface AppLockGateProps {
  children: ReactNode;
}

/** Sits above navigation, so a deep link only changes what is under the cover. */
export function AppLockGate({ children }: AppLockGateProps) {
  const { isLocked, isCovered, unlock } = useAppLock();
  useBackHandler(isLocked, () => BackHandler.exitApp());

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      {/* The app stays mounted, so that locking never discards unsaved text. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
        <IsAppCoveredContext value={isCovered}>{children}</IsAppCoveredContext>
      </View>
      {isCovered && <LockCover isLocked={isLocked} onUnlock={unlock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
