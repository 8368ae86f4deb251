import { useCallback, useRef, type RefObject } from 'react';
import { useWindowDimensions, type FlatList, type ScrollViewProps, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../ui/tokens';
import { useAccessibilitySetting } from '../../ui/use-accessibility-setting';

interface ScrollIntoView {
  listRef: RefObject<FlatList | null>;
  onScroll: ScrollViewProps['onScroll'];
  /** Scrolls just far enough to show the bottom of `view`. */
  scrollIntoView: (view: View | null) => void;
}

/** For a list that reaches the bottom of the window. */
export function useScrollIntoView(): ScrollIntoView {
  const listRef = useRef<FlatList>(null);
  const scrollOffsetRef = useRef(0);
  const visibleBottom = useWindowDimensions().height - useSafeAreaInsets().bottom - spacing.medium;
  const isMotionReduced = useAccessibilitySetting('reduceMotionChanged');

  const scrollIntoView = useCallback(
    (view: View | null) => {
      view?.measureInWindow((_x, y, _width, height) => {
        const overflow = y + height - visibleBottom;
        // A view further down was mounted by the user's own scrolling, which must not be disturbed.
        if (overflow <= 0 || overflow > 2 * height) return;
        const offset = scrollOffsetRef.current + overflow;
        listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
      });
    },
    [visibleBottom, isMotionReduced],
  );

  return {
    listRef,
    onScroll: ({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y),
    scrollIntoView,
  };
}
