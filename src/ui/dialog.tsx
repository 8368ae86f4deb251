import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ButtonRow, type ButtonAction } from './button-row';
import { ModalFrame } from './modal-frame';
import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';
import { colors, spacing } from './tokens';

interface DialogProps {
  title: string;
  message?: string;
  actions: readonly ButtonAction[];
  /** Called for Escape and Android's back button. A touch outside does nothing, so it loses no typed text. */
  onRequestClose: () => void;
  /** A text field between the message and the actions, which takes the focus. */
  field?: TextFieldProps;
}

/** A question that needs an answer. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  actions,
  onRequestClose,
  field,
}: DialogProps): ReactElement {
  const fieldRef = useRef<TextInput>(null);
  const [isShown, setShown] = useState(false);

  // No sooner: a browser's modal first records the focused element, to restore it on closing.
  function focusField(): void {
    setShown(true);
    fieldRef.current?.focus();
  }

  return (
    <ModalFrame
      accessibilityLabel={title}
      onShow={focusField}
      onRequestClose={onRequestClose}
      position="center"
    >
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color={colors.secondaryText}>{message}</Text> : null}
        </View>
        {field && (
          <TextField
            ref={fieldRef}
            // For a field that is added to an open dialog.
            autoFocus={isShown}
            returnKeyType="done"
            submitBehavior="submit"
            {...field}
          />
        )}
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
