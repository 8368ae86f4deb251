import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonVariant } from './button';
import { ModalFrame } from './modal-frame';
import { Text } from './text';
import { colors, spacing } from './tokens';

interface DialogAction {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  testID?: string;
}

interface DialogProps {
  title: string;
  message?: string;
  /** In reading order, with the main action last. */
  actions: readonly DialogAction[];
  /** Called for Escape and Android's back button. A touch outside does nothing, so it loses no typed text. */
  onRequestClose: () => void;
  /** Shown between the message and the actions: a `TextField`, for example. */
  children?: ReactNode;
  testID?: string;
}

/** A question that needs an answer. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  actions,
  onRequestClose,
  children,
  testID,
}: DialogProps): ReactElement {
  return (
    <ModalFrame
      accessibilityLabel={title}
      onRequestClose={onRequestClose}
      position="center"
      testID={testID}
    >
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color={colors.secondaryText}>{message}</Text> : null}
        </View>
        {children}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} style={styles.action} {...action} />
          ))}
        </View>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, padding: spacing.section },
  texts: { gap: spacing.small },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.medium,
    marginTop: spacing.small,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
