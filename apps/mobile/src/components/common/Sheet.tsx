import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, use, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/layout';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useTheme } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { RegisterSheetContext } from './SheetProvider';
import { Text } from './Text';

interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Rendered in a portal, outside the screen's contexts. Keep an input's state inside it. */
  children: ReactNode;
}

/** Unmounting a BottomSheetModal animates it out with the content that it last rendered. */
export function Sheet({ isVisible, ...props }: SheetProps) {
  return isVisible ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ onClose, title, subtitle, children }: Omit<SheetProps, 'isVisible'>) {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const registerSheet = use(RegisterSheetContext);
  const navigation = use(NavigationContext);
  useBackHandler(true, onClose);
  useEffect(() => registerSheet?.(), [registerSheet]);
  // A deep link can open another screen, which the sheet would cover.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  useEffect(() => {
    // Unlike `Keyboard.dismiss`, this also closes the keyboard of the editor's web view.
    void KeyboardController.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss() {
    // After an unmount, `onClose` could close a sheet that the parent has opened since.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      maxDynamicContentSize={windowHeight - insets.top - spacing.xxl}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="subject" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? <Text color="mutedText">{subtitle}</Text> : null}
            </View>
            <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel="Dismiss"
      accessibilityHint={null}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.background }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: colors.inactiveControl }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handleBar: { width: 40, height: 4, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', marginRight: -spacing.sm },
  titles: { flex: 1, paddingTop: spacing.sm },
});
