import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow, type ButtonAction } from './button-row';
import { ModalFrame } from './modal-frame';
import { Text } from './text';
import { colors, spacing } from './tokens';

interface DialogProps {
  title: string;
  message?: string;
  actions: readonly ButtonAction[];
  /** Called for Escape and Android's back button. A touch outside does nothing, so it loses no typed text. */
  onRequestClose: () => void;
  /** Shown between the message and the actions: a `TextField`, for example. */
  children?: ReactNode;
}

/** A question that needs an answer. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  actions,
  onRequestClose,
  children,
}: DialogProps): ReactElement {
  return (
    <ModalFrame accessibilityLabel={title} onRequestClose={onRequestClose} position="center">
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color={colors.secondaryText}>{message}</Text> : null}
        </View>
        {children}
        <ButtonRow actions={actions} style={styles.actions} />
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, padding: spacing.section },
  texts: { gap: spacing.small },
  actions: { marginTop: spacing.small },
});
