import { usePathname } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { Subscribe } from '../base/emitter';
import type { Notification } from '../notifications/notifier';
import { formatSpokenText } from '../theory/note-names';
import { getSheetWidth, isWideWindow } from './sheet-layout';
import { Text } from './text';
import { colors, radii, spacing } from './tokens';

const MIN_VISIBILITY_MS = 3000;
const VISIBILITY_PER_CHARACTER_MS = 50;
/** A toast cannot scroll, so larger text would leave a landscape phone's screen. */
const MAX_FONT_SCALE = 1.5;

const TOAST_CONFIG: ToastConfig = {
  info: (toast) => renderToast(toast, Info, colors.focus),
  success: (toast) => renderToast(toast, CircleCheck, colors.success),
  error: (toast) => renderToast(toast, CircleAlert, colors.danger),
};

/** Shows each notification at the top of the screen, beside a side sheet. Touches pass through it. */
export function ToastHost({ subscribe }: { subscribe: Subscribe<Notification> }): ReactElement {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const hasSideSheet = usePathname() !== '/' && isWideWindow(windowSize);
  const marginRight = hasSideSheet ? getSheetWidth(windowSize, insets) : insets.right;
  useEffect(() => subscribe(showToast), [subscribe]);
  return (
    <View style={[styles.host, { marginTop: insets.top, marginLeft: insets.left, marginRight }]}>
      <Toast config={TOAST_CONFIG} topOffset={spacing.medium} swipeable={false} />
    </View>
  );
}

function showToast({ kind, message, detail }: Notification): void {
  const fullText = detail ? `${message} ${detail}` : message;
  Toast.show({
    type: kind,
    text1: message,
    text2: detail,
    visibilityTime: MIN_VISIBILITY_MS + fullText.length * VISIBILITY_PER_CHARACTER_MS,
  });
  // This reaches VoiceOver and TalkBack. In a browser, the `alert` role does.
  AccessibilityInfo.announceForAccessibility(formatSpokenText(fullText));
}

function renderToast(
  { text1, text2, isVisible }: ToastConfigParams<unknown>,
  Icon: LucideIcon,
  iconColor: string,
): ReactElement | null {
  if (!text1) return null;
  return (
    <View testID="toast" role="alert" aria-hidden={!isVisible} style={styles.toast}>
      <Icon aria-hidden size={22} color={iconColor} style={styles.icon} />
      <View style={styles.texts}>
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text1}
        </Text>
        {text2 ? (
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {text2}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium + spacing.hairline,
    width: '94%',
    maxWidth: 440,
    paddingVertical: spacing.large,
    paddingHorizontal: spacing.large + spacing.hairline,
    borderWidth: 1,
    borderRadius: radii.large,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 28px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  icon: { flexShrink: 0 },
  texts: { flexShrink: 1, gap: spacing.hairline },
});
