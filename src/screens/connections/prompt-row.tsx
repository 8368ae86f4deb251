import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { Dialog } from '../../ui/dialog';
import { ListRow, type ListRowProps } from '../../ui/list-row';

export type PromptResult = { isValid: true } | { isValid: false; message: string };

interface PromptRowProps extends Omit<ListRowProps, 'onPress'> {
  /** The field's testID is `<testID>-field`, and the main button's `<testID>-submit`. */
  testID: string;
  prompt: { title: string; message: string; fieldLabel: string; submitLabel: string };
  initialText?: string;
  inputProps?: Pick<
    TextInputProps,
    'keyboardType' | 'placeholder' | 'autoCapitalize' | 'selectTextOnFocus'
  >;
  /** The dialog stays open, with the message beside the field, unless the result is valid. */
  onSubmit: (text: string) => PromptResult;
}

/**
 * A row that asks for one line of text in a dialog, which stays above the on-screen keyboard.
 * What was typed is there again when the dialog reopens.
 */
export function PromptRow({
  prompt,
  initialText = '',
  inputProps,
  onSubmit,
  ...rowProps
}: PromptRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function closeDialog(): void {
    setIsOpen(false);
    setError(null);
  }

  function submitText(): void {
    const result = onSubmit(text);
    if (result.isValid) closeDialog();
    else setError(result.message);
  }

  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={prompt.title}
          message={prompt.message}
          onRequestClose={closeDialog}
          actions={[
            { label: 'Cancel', onPress: closeDialog },
            {
              label: prompt.submitLabel,
              variant: 'primary',
              testID: `${rowProps.testID}-submit`,
              onPress: submitText,
            },
          ]}
          field={{
            testID: `${rowProps.testID}-field`,
            label: prompt.fieldLabel,
            value: text,
            error,
            autoComplete: 'off',
            autoCorrect: false,
            onChangeText: changeText,
            onSubmitEditing: submitText,
            ...inputProps,
          }}
        />
      )}
    </>
  );
}
