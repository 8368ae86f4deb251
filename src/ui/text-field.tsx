import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { REGULAR_FONT_FAMILY } from './font-families';
import { MAX_FONT_SCALE, Text } from './text';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from './tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, for a search field whose icon and placeholder name it. */
  isLabelHidden?: boolean;
  /** Shown under the field, and announced. */
  error?: string | null;
  icon?: LucideIcon;
  /** A control at the field's end, such as a clear button. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  icon: Icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" color={colors.secondaryText}>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {Icon && <Icon aria-hidden size={18} color={colors.secondaryText} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance="dark"
          disableFullscreenUI
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.focus}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color={colors.danger}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingLeft: spacing.large,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.medium,
    backgroundColor: colors.panel,
  },
  focusedBox: { borderColor: colors.focus, boxShadow: `0 0 0 1px ${colors.focus}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 0,
    paddingRight: spacing.medium,
    fontFamily: REGULAR_FONT_FAMILY,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
