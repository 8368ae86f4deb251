import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonVariant } from './button';
import { spacing } from './tokens';

export interface ButtonAction {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  testID?: string;
}

interface ButtonRowProps {
  /** In reading order, with the main action last. */
  actions: readonly ButtonAction[];
  style?: StyleProp<ViewStyle>;
}

/** Buttons that fill the width, and wrap to further rows when large text needs it. */
export function ButtonRow({ actions, style }: ButtonRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {actions.map((action) => (
        <Button key={action.label} style={styles.button} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  button: { flexGrow: 1, maxWidth: '100%' },
});
