import { Fragment, type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';

import { IsAppCoveredContext, useAppLock } from '@/hooks/useAppLock';
import { useBackHandler } from '@/hooks/useBackHandler';

import { LockCover } from './LockCover';

// On iOS a share sheet or file picker that was left open stays above the app's own views.
const CoverLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

interface AppLockGateProps {
  children: ReactNode;
}

/** Sits above navigation, so a deep link only changes what is under the cover. */
export function AppLockGate({ children }: AppLockGateProps) {
  const { isLocked, isCovered, unlock } = useAppLock();
  useBackHandler(isLocked, () => BackHandler.exitApp());

  useEffect(() => {
    if (isLocked) void KeyboardController.dismiss();
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      {/* The app stays mounted, so that locking never discards unsaved text. */}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.fill, isCovered && styles.covered]}
      >
        <IsAppCoveredContext value={isCovered}>{children}</IsAppCoveredContext>
      </View>
      {isCovered && (
        <CoverLayer>
          <LockCover isLocked={isLocked} onUnlock={unlock} />
        </CoverLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
