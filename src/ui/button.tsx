import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { colors, radii, spacing } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export type ButtonVariant = keyof typeof BUTTON_COLORS;

export const BUTTON_COLORS = {
  /** The main action, or a toggle that is on. */
  primary: { backgroundColor: colors.text, color: colors.inverseText },
  secondary: { backgroundColor: colors.raised, color: colors.text },
  /** On the screen's background, as in a sheet's header. */
  subtle: { backgroundColor: colors.surface, color: colors.text },
  plain: { backgroundColor: 'transparent', color: colors.text },
  destructive: { backgroundColor: colors.recording, color: colors.white },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'accessibilityLabel' | 'children'> {
  /** Shown, and read by screen readers unless `accessibilityLabel` says more. */
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon: Icon,
  variant = 'secondary',
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = BUTTON_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      style={[styles.button, { backgroundColor }, style]}
      {...touchableProps}
    >
      {Icon && <Icon aria-hidden size={18} color={color} style={styles.icon} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderRadius: radii.medium,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
