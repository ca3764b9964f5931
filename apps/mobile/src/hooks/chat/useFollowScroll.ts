import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_DISTANCE = 32;

/** Keeps a list at its end while the content grows, until the reader scrolls back. */
export function useFollowScroll<Item>() {
  const listRef = useRef<FlashListRef<Item>>(null);
  const previousOffset = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);

  function scrollToEnd() {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Growing content also moves the end away, so only a scroll upward stops the following.
    if (endDistance <= END_DISTANCE) setIsFollowing(true);
    else if (contentOffset.y < previousOffset.current) setIsFollowing(false);
    previousOffset.current = contentOffset.y;
  }

  return {
    listRef,
    isFollowing,
    handleScroll,
    handleResize() {
      if (isFollowing) scrollToEnd();
    },
    resumeFollowing() {
      setIsFollowing(true);
      scrollToEnd();
    },
  };
}
