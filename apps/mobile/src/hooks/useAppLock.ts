import { createContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { IS_APP_LOCK_ENABLED } from '@/constants/storedValues';
import { usePlatform } from '@/platform/PlatformContext';

import { useAppSelector } from './useAppStore';
import { useStoredValue } from './useStoredValue';

/** True while the lock covers the app. A native modal would appear above the cover. */
export const IsAppCoveredContext = createContext(false);

export function useAppLock() {
  const { biometrics, screenPrivacy } = usePlatform();
  const isSignedIn = useAppSelector((state) => state.authentication.status === 'signedIn');
  const setting = useStoredValue(IS_APP_LOCK_ENABLED);
  const [appState, setAppState] = useState(AppState.currentState);
  const [needsAuthentication, setNeedsAuthentication] = useState(true);
  const [hasPrompted, setHasPrompted] = useState(false);
  const isAuthenticating = useRef(false);

  const isSettingUnknown = isSignedIn && setting.isLoading;
  const isEnabled = isSignedIn && setting.value;
  const isLocked = isEnabled && needsAuthentication;
  const isOutOfView = appState === 'background' || appState === 'inactive';

  // Turning the setting on authenticates the user, so it must not lock the app.
  if (isSignedIn && !isSettingUnknown && !isEnabled && needsAuthentication) {
    setNeedsAuthentication(false);
  }

  function finishPrompt(isAuthenticated: boolean) {
    isAuthenticating.current = false;
    setHasPrompted(true);
    if (isAuthenticated) setNeedsAuthentication(false);
  }

  function unlock() {
    if (isAuthenticating.current) return;
    isAuthenticating.current = true;
    biometrics.authenticate('Unlock Clearday').then(finishPrompt, () => finishPrompt(false));
  }

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (nextState: AppStateStatus) => {
      setAppState(nextState);
      // Android's passcode prompt is another activity, so it also moves the app to the background.
      if (nextState === 'background' && !isAuthenticating.current) {
        setNeedsAuthentication(true);
        setHasPrompted(false);
      }
    });
    return () => subscription.remove();
  }, []);

  // The system can take its app switcher picture before the cover has rendered.
  useEffect(() => {
    void screenPrivacy.setEnabled(isEnabled);
  }, [screenPrivacy, isEnabled]);

  const promptForUnlock = useEffectEvent(unlock);
  const shouldPrompt = isLocked && !isOutOfView && !hasPrompted;
  useEffect(() => {
    if (shouldPrompt) promptForUnlock();
  }, [shouldPrompt]);

  return {
    isLocked,
    isCovered: isSettingUnknown || isLocked || (isEnabled && isOutOfView),
    unlock,
  };
}
