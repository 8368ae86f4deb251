import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatSpokenText } from '../theory/note-names';
import { ENTERING_CONTENT_STYLE } from './entering-content-style';
import { colors, LARGE_FONT_SCALE, radii, spacing } from './tokens';

interface ModalFrameProps {
  accessibilityLabel: string;
  isVisible?: boolean;
  onShow?: () => void;
  /** Called for Escape, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  onPressOutside?: () => void;
  position: 'center' | 'bottom';
  children: ReactNode;
}

const FADE_IN = FadeIn.duration(140);

/** The scrim and card of `Dialog` and `Menu`. It holds the focus, and scrolls above the keyboard. */
export function ModalFrame({
  accessibilityLabel,
  isVisible = true,
  onShow,
  onRequestClose,
  onPressOutside,
  position,
  children,
}: ModalFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.large,
    paddingBottom: insets.bottom + spacing.large,
    paddingLeft: insets.left + spacing.large,
    paddingRight: insets.right + spacing.large,
  };
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={formatSpokenText(accessibilityLabel)}
      onShow={onShow}
      onRequestClose={onRequestClose}
    >
      <Animated.View entering={FADE_IN} style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={[styles.content, styles[position], safeAreaPadding]}
          >
            <View
              onAccessibilityEscape={onRequestClose}
              style={[styles.card, ENTERING_CONTENT_STYLE, hasLargeText && styles.wideCard]}
            >
              {children}
            </View>
            {/* After the card, so that the first focus lands on one of the card's controls. */}
            {onPressOutside && (
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onPressOutside}
                style={StyleSheet.absoluteFill}
              />
            )}
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center' },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  card: {
    zIndex: 1,
    width: '100%',
    maxWidth: 380,
    borderWidth: 1,
    borderColor: colors.raised,
    borderRadius: radii.large + spacing.small,
    backgroundColor: colors.surface,
  },
  wideCard: { maxWidth: 600 },
});
