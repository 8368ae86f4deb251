import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { fitFontSize } from './fit-font-size';

interface NoteDotProps {
  label: string;
  diameter: number;
  color: string;
  backgroundColor: string;
}

export const NoteDot = memo(function NoteDot({
  label,
  diameter,
  color,
  backgroundColor,
}: NoteDotProps): ReactElement {
  const fontSize = fitFontSize(label, diameter * 0.84, Math.max(diameter * 0.46, 11));
  const shape = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return (
    <View style={[styles.dot, shape, { backgroundColor }]}>
      <Text
        variant="label"
        allowFontScaling={false}
        color={color}
        style={{ fontSize, lineHeight: diameter }}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  dot: { alignItems: 'center', justifyContent: 'center' },
});
