import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { Easing, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ENTERING_CONTENT_STYLE } from './entering-content-style';
import { IconButton } from './icon-button';
import { getSheetWidth, isShortWindow, isWideWindow, SHEET_TRANSITION_MS } from './sheet-layout';
import { returnToPlay, useSheetNavigation, type SheetNavigation } from './sheet-navigation';
import { Text } from './text';
import { spacing } from './tokens';
import { useEscapeKey } from './use-escape-key';

interface SheetProps {
  title: string;
  /** `IconButton`s, shown before the close button. */
  headerActions?: ReactNode;
  /** Pass `false` when the content is a list that scrolls itself, and give it `useSheetContentStyle`. */
  isScrollable?: boolean;
  testID?: string;
  children: ReactNode;
}

// The content follows `SheetBackdrop` in. It rises rather than moving sideways: in a browser, a
// slider reads its x position once, on mount.
const CONTENT_ENTRANCE = FadeInDown.duration(SHEET_TRANSITION_MS).easing(Easing.ease);

/** The frame of every screen but Play: full-screen, or a panel beside Play in a wide window. */
export function Sheet(props: SheetProps): ReactElement | null {
  const navigation = useSheetNavigation();
  // From Play, the first render is a transition, so that loops and a jam's guests keep sounding.
  // From another sheet it is not, since Play would show through meanwhile.
  const isShown = useDeferredValue(true, navigation.hasParentSheet || navigation.isReturning);
  return isShown ? <SheetFrame {...props} navigation={navigation} /> : null;
}

function SheetFrame({
  title,
  headerActions,
  isScrollable = true,
  testID,
  children,
  navigation,
}: SheetProps & { navigation: SheetNavigation }): ReactElement {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const panelRef = useRef<View>(null);
  const isSidePanel = isWideWindow(windowSize);
  const headerPadding = isShortWindow(windowSize) ? spacing.medium : spacing.large;

  useEscapeKey(navigation.goBack);
  useEffect(() => {
    // In a browser, the next Tab then reaches the sheet's first control. Phones ignore it.
    panelRef.current?.focus();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View
      entering={navigation.hasParentSheet || navigation.isReturning ? undefined : CONTENT_ENTRANCE}
      style={[styles.sheet, { width: getSheetWidth(windowSize, insets) }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          ref={panelRef}
          testID={testID}
          role="dialog"
          aria-label={title}
          tabIndex={-1}
          onAccessibilityEscape={navigation.goBack}
          style={[
            styles.panel,
            ENTERING_CONTENT_STYLE,
            {
              paddingTop: insets.top,
              paddingRight: insets.right,
              paddingLeft: isSidePanel ? 0 : insets.left,
            },
          ]}
        >
          <View style={[styles.header, { paddingVertical: headerPadding }]}>
            {navigation.hasParentSheet && (
              <IconButton
                testID="back-button"
                accessibilityLabel="Back"
                icon={ChevronLeft}
                onPress={navigation.goBack}
              />
            )}
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.2} style={styles.fill}>
              {title}
            </Text>
            {headerActions}
            <IconButton
              testID="close-button"
              accessibilityLabel="Close"
              icon={X}
              onPress={returnToPlay}
            />
          </View>
          {isScrollable ? (
            <SheetScrollView navigation={navigation}>{children}</SheetScrollView>
          ) : (
            children
          )}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** Returns the `contentContainerStyle` that aligns a list with the header and clears the home bar. */
export function useSheetContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.large,
    paddingBottom: insets.bottom + spacing.section,
  };
}

function SheetScrollView({
  navigation,
  children,
}: {
  navigation: SheetNavigation;
  children: ReactNode;
}): ReactElement {
  const { initialScrollOffset, saveScrollOffset } = navigation;
  const contentStyle = useSheetContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);
  // A browser ignores `contentOffset`.
  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: initialScrollOffset, animated: false });
  }, [initialScrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentOffset={{ x: 0, y: initialScrollOffset }}
      onScroll={({ nativeEvent }) => saveScrollOffset(nativeEvent.contentOffset.y)}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      tabIndex={0}
      contentContainerStyle={[contentStyle, styles.sections]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  fill: { flex: 1 },
  panel: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
  },
  sections: { gap: spacing.section },
});
