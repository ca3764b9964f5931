import { useRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

/** Two lines of text stay visible below the caret. */
const CARET_MARGIN = 48;

/**
 * Keeps the caret of a rich text editor in view while it moves or the keyboard opens; a scroll view
 * does not follow a caret inside a web view. The editor's wrapper must be its direct child.
 */
export function useCaretScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const layout = useRef({ scrollY: 0, viewportHeight: 0, editorY: 0 });
  const caretOffsetY = useRef<number | null>(null);

  function revealCaret(): void {
    if (caretOffsetY.current === null) return;
    const { scrollY, viewportHeight, editorY } = layout.current;
    const minimumScrollY = editorY + caretOffsetY.current + CARET_MARGIN - viewportHeight;
    if (scrollY < minimumScrollY) scrollViewRef.current?.scrollTo({ y: minimumScrollY });
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        layout.current.scrollY = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
        layout.current.viewportHeight = nativeEvent.layout.height;
        revealCaret();
      },
    },
    onEditorLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      layout.current.editorY = nativeEvent.layout.y;
      revealCaret();
    },
    onCaretMove: (offsetY: number) => {
      caretOffsetY.current = offsetY;
      revealCaret();
    },
    onEditorBlur: () => {
      caretOffsetY.current = null;
    },
  };
}
