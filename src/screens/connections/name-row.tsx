import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { colors } from '../../ui/tokens';
import { PromptRow, type PromptResult } from './prompt-row';

interface NameRowProps {
  testID: string;
  name: string;
  subtitle: string;
  leading: ReactNode;
  dialogTitle: string;
  /** Says who sees the name. */
  message: string;
  onSubmit: (input: string) => PromptResult;
}

export function NameRow({ name, dialogTitle, message, ...rowProps }: NameRowProps): ReactElement {
  return (
    <PromptRow
      title={name}
      accessibilityHint="Changes the name"
      trailing={<Pencil aria-hidden size={18} color={colors.secondaryText} />}
      prompt={{ title: dialogTitle, message, fieldLabel: 'Name', submitLabel: 'Save' }}
      initialText={name}
      inputProps={{ autoCapitalize: 'words', selectTextOnFocus: true }}
      {...rowProps}
    />
  );
}
