import { useState, type ReactElement } from 'react';
import type { RecordingSummary } from '../../recording/recording';
import { Dialog } from '../../ui/dialog';
import { useServices } from '../services-context';

interface RenameDialogProps {
  recording: RecordingSummary;
  onClose: () => void;
}

export function RenameDialog({ recording, onClose }: RenameDialogProps): ReactElement {
  const { library } = useServices().recordings;
  const [name, setName] = useState(recording.name);
  const [error, setError] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function changeName(text: string): void {
    setName(text);
    setError(null);
  }

  async function saveName(): Promise<void> {
    const errorMessage = await library.renameRecording(recording.id, name);
    if (errorMessage === null) onClose();
    else setError(errorMessage);
  }

  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Dialog
        title="Discard the new name?"
        message={`The recording will still be called “${recording.name}”.`}
        onRequestClose={resumeEditing}
        actions={[
          { label: 'Discard', onPress: onClose },
          { label: 'Keep editing', variant: 'primary', onPress: resumeEditing },
        ]}
      />
    );
  }
  return (
    <Dialog
      title="Rename recording"
      onRequestClose={name === recording.name ? onClose : () => setIsConfirmingDiscard(true)}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Save', variant: 'primary', onPress: () => void saveName() },
      ]}
      field={{
        label: 'Name',
        value: name,
        error,
        selectTextOnFocus: true,
        onChangeText: changeName,
        onSubmitEditing: () => void saveName(),
      }}
    />
  );
}
