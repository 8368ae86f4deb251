import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { IconBadge } from './icon-badge';
import { PromptRow, type PromptResult } from './prompt-row';

interface AddressRowProps {
  testID: string;
  title: string;
  /** Says where to find the address. */
  message: string;
  submitLabel: string;
  onSubmit: (input: string) => PromptResult;
}

export function AddressRow({ message, submitLabel, ...rowProps }: AddressRowProps): ReactElement {
  return (
    <PromptRow
      leading={<IconBadge icon={Keyboard} />}
      prompt={{ title: rowProps.title, message, fieldLabel: 'Address', submitLabel }}
      // A decimal keypad has no colon for a port. Android shows its full keyboard for this type.
      inputProps={{
        keyboardType: 'numbers-and-punctuation',
        autoCapitalize: 'none',
        placeholder: 'Like 192.168.1.20',
      }}
      {...rowProps}
    />
  );
}
