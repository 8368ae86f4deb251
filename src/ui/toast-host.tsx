import { usePathname } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { Subscribe } from '../base/emitter';
import type { Notification } from '../notifications/notifier';
import { formatSpokenText } from '../theory/note-names';
import { MessageCard } from './message-card';
import { getSheetWidth, isWideWindow } from './sheet-layout';
import { colors, spacing } from './tokens';
import { useAccessibilitySetting } from './use-accessibility-setting';

const MIN_VISIBILITY_MS = 3000;
const VISIBILITY_PER_CHARACTER_MS = 50;
/** From the bottom of Play's safe area to the top of the strip's note labels. */
const STRIP_LABELS_HEIGHT = 56;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TOAST_CONFIG: ToastConfig = {
  info: (toast) => renderToast(toast, Info, colors.focus),
  success: (toast) => renderToast(toast, CircleCheck, colors.success),
  error: (toast) => renderToast(toast, CircleAlert, colors.danger),
};

/**
 * Shows each notification on the blank part of the strip, where it hides no button and no label,
 * or at the bottom of a full-screen sheet.
 */
export function ToastHost({ subscribe }: { subscribe: Subscribe<Notification> }): ReactElement {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isMotionReduced = useAccessibilitySetting('reduceMotionChanged');
  const isSheetOpen = usePathname() !== '/';
  const hasSideSheet = isSheetOpen && isWideWindow(windowSize);
  const isStripVisible = !isSheetOpen || hasSideSheet;
  const margins = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: hasSideSheet ? getSheetWidth(windowSize, insets) : insets.right,
    marginBottom: insets.bottom + (isStripVisible ? STRIP_LABELS_HEIGHT : 0),
  };
  useEffect(() => subscribe(showToast), [subscribe]);
  return (
    <View style={styles.host}>
      <View style={[styles.safeArea, margins]}>
        <Toast
          config={TOAST_CONFIG}
          position="bottom"
          topOffset={spacing.large}
          bottomOffset={spacing.large}
          animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
          swipeable={false}
        />
      </View>
    </View>
  );
}

function showToast({ kind, message, detail }: Notification): void {
  const fullText = detail ? `${message} ${detail}` : message;
  Toast.show({
    type: kind,
    // The library avoids the on-screen keyboard only on iOS.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    text1: message,
    text2: detail,
    visibilityTime: MIN_VISIBILITY_MS + fullText.length * VISIBILITY_PER_CHARACTER_MS,
  });
  // This reaches VoiceOver and TalkBack. In a browser, the `alert` role does.
  AccessibilityInfo.announceForAccessibility(formatSpokenText(fullText));
}

function renderToast(
  { text1, text2, isVisible }: ToastConfigParams<unknown>,
  icon: LucideIcon,
  iconColor: string,
): ReactElement | null {
  if (!text1) return null;
  return (
    <MessageCard
      testID="toast"
      aria-hidden={!isVisible}
      icon={icon}
      iconColor={iconColor}
      message={text1}
      detail={text2}
    />
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  safeArea: { flex: 1 },
});
