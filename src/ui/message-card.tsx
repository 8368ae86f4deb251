import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { colors, radii, spacing } from './tokens';

interface MessageCardProps extends Pick<ViewProps, 'testID' | 'aria-hidden'> {
  icon: LucideIcon;
  iconColor: string;
  message: string;
  detail?: string;
}

/** The card cannot scroll, so larger text would leave a landscape phone's screen. */
const MAX_FONT_SCALE = 1.5;

/** An alert that floats above the screen. Touches pass through it. */
export function MessageCard({
  icon: Icon,
  iconColor,
  message,
  detail,
  ...viewProps
}: MessageCardProps): ReactElement {
  return (
    <View role="alert" style={styles.card} {...viewProps}>
      <Icon aria-hidden size={22} color={iconColor} style={styles.icon} />
      <View style={styles.texts}>
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium + spacing.hairline,
    maxWidth: 560,
    marginHorizontal: spacing.large,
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
