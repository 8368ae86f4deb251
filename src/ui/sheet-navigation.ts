import { router, useNavigation, useRoute } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

export interface SheetNavigation {
  /** Whether the sheet was opened from another sheet. */
  hasParentSheet: boolean;
  /** Whether the sheet is shown again because the one above it closed. */
  isReturning: boolean;
  /** The scroll offset at which the sheet was last shown. */
  initialScrollOffset: number;
  saveScrollOffset: (offset: number) => void;
  goBack: () => void;
}

/** Only the top route is mounted, so a covered sheet's offset is kept here, by its route object. */
const scrollOffsets = new WeakMap<object, number>();

/** Closes every sheet. */
export function returnToPlay(): void {
  router.dismissTo('/');
}

export function useSheetNavigation(): SheetNavigation {
  const route = useRoute();
  const navigation = useNavigation();
  const [savedScrollOffset] = useState(() => scrollOffsets.get(route));
  const sheetRoutes = navigation.getState()?.routes.filter(({ name }) => name !== 'index') ?? [];
  const hasParentSheet = sheetRoutes.length > 1;
  const scrollOffset = useRef(savedScrollOffset ?? 0);
  // Saved on unmount, because a browser's last scroll event can arrive later and read 0.
  useEffect(() => () => void scrollOffsets.set(route, scrollOffset.current), [route]);

  return {
    hasParentSheet,
    isReturning: savedScrollOffset !== undefined,
    initialScrollOffset: savedScrollOffset ?? 0,
    saveScrollOffset(offset) {
      scrollOffset.current = offset;
    },
    goBack: hasParentSheet ? router.back : returnToPlay,
  };
}
