import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './text';
import { colors, LARGE_FONT_SCALE, radii, spacing } from './tokens';
import { Touchable } from './touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** Drawn above the label. */
  renderPicture?: (color: string) => ReactElement;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each option's testID is `<testIDPrefix>-<value>`. */
  testIDPrefix: string;
}

/** Picks one of a few options. They wrap to further rows when large text needs the width. */
export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  testIDPrefix,
}: SegmentedControlProps<Value>): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.inverseText : colors.text;
        return (
          <Touchable
            key={option.value}
            testID={`${testIDPrefix}-${option.value}`}
            role="radio"
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            isChecked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasLargeText ? styles.fittedSegment : styles.equalSegment,
              hasLargeText && options.length === 4 && styles.halfRowSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            {option.renderPicture?.(color)}
            <Text variant="label" color={color} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.hairline,
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.hairline,
    paddingVertical: spacing.small,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  equalSegment: { flexBasis: 0 },
  fittedSegment: { paddingHorizontal: spacing.medium },
  halfRowSegment: { minWidth: '50%' },
  label: { fontSize: 14, textAlign: 'center' },
  selectedSegment: { backgroundColor: colors.text },
});
