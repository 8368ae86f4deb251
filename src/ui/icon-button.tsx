import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BUTTON_COLORS, type ButtonVariant } from './button';
import { MIN_TOUCH_TARGET, radii } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  variant?: ButtonVariant;
  shape?: 'circle' | 'square';
  /** Replaces the variant's icon colour. */
  color?: string;
  /** Fills the icon's outline, as for play and pause. */
  isFilled?: boolean;
}

export function IconButton({
  icon: Icon,
  variant = 'subtle',
  shape = 'circle',
  color = BUTTON_COLORS[variant].color,
  isFilled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { backgroundColor } = BUTTON_COLORS[variant];
  return (
    <Touchable
      style={[styles.button, styles[shape], { backgroundColor }, style]}
      {...touchableProps}
    >
      <Icon aria-hidden size={20} color={color} fill={isFilled ? color : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: MIN_TOUCH_TARGET / 2 },
  square: { borderRadius: radii.medium },
});
