import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../ui/tokens';
import { SurfaceButton, type SurfaceButtonProps } from '../surface/surface-button';
import { SurfaceText } from '../surface/surface-text';

type BarButtonProps = Omit<SurfaceButtonProps, 'accessibilityLabel'> & {
  icon?: LucideIcon;
  isIconFilled?: boolean;
} & (
    | { label: string; accessibilityLabel?: string }
    | { label?: undefined; accessibilityLabel: string }
  );

/** A button with an icon, a label or both. While `isOn`, it is text-coloured with a dark label. */
export function BarButton({
  label,
  accessibilityLabel,
  icon: Icon,
  isIconFilled,
  style,
  children,
  ...buttonProps
}: BarButtonProps): ReactElement {
  const color = buttonProps.isOn ? colors.inverseText : colors.text;
  return (
    <SurfaceButton
      accessibilityLabel={accessibilityLabel ?? label ?? ''}
      style={[styles.button, buttonProps.isOn && styles.on, style]}
      {...buttonProps}
    >
      {Icon && (
        <Icon
          aria-hidden
          size={label ? 15 : 20}
          color={color}
          fill={isIconFilled ? color : 'none'}
        />
      )}
      {label !== undefined && (
        <SurfaceText color={color} style={styles.label}>
          {label}
        </SurfaceText>
      )}
      {children}
    </SurfaceButton>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.small },
  on: { backgroundColor: colors.text },
  label: { flexShrink: 1, fontSize: 14 },
});
