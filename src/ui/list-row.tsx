import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './text';
import { colors, LARGE_FONT_SCALE, radii, spacing } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  subtitle?: string;
  /** A decoration, left out when large text needs the width. */
  icon?: LucideIcon;
  /** In place of `icon`: a picture or an avatar, left out likewise. */
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron by default. Only a row without it may hold controls. */
  trailing?: ReactNode;
}

/** A row of a `Card`. With `onPress`, the whole row is one control, named by its title and subtitle. */
export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  onPress,
  trailing = onPress && <ChevronRight aria-hidden size={20} color={colors.secondaryText} />,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const content = (
    <>
      {!hasLargeText && (Icon ? <Icon aria-hidden size={22} color={colors.text} /> : leading)}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color={colors.secondaryText}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View testID={touchableProps.testID} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.large,
    minHeight: 56,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium + spacing.hairline,
    borderRadius: radii.large,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: spacing.hairline },
});
