import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import type { RecordingSummary } from '../../recording/recording';
import { Dialog } from '../../ui/dialog';
import { Menu, type MenuItem } from '../../ui/menu';
import { useServices } from '../services-context';
import { RenameDialog } from './rename-dialog';

export interface RecordingPrompt {
  kind: 'menu' | 'rename' | 'delete';
  recording: RecordingSummary;
  isSaved: boolean;
}

interface RecordingPromptsProps {
  prompt: RecordingPrompt;
  onChange: (prompt: RecordingPrompt | null) => void;
}

/** The one menu or dialog that is open for a recording. */
export function RecordingPrompts({ prompt, onChange }: RecordingPromptsProps): ReactElement {
  const { library, exporter } = useServices().recordings;
  const { kind, recording, isSaved } = prompt;
  const closePrompt = (): void => onChange(null);

  function deleteRecording(): void {
    closePrompt();
    void library.deleteRecording(recording.id);
  }

  if (kind === 'rename') return <RenameDialog recording={recording} onClose={closePrompt} />;
  if (kind === 'delete') {
    return (
      <Dialog
        title={`Delete “${recording.name}”?`}
        message="You can’t get it back. Files you exported are not affected."
        onRequestClose={closePrompt}
        actions={[
          { label: 'Cancel', onPress: closePrompt },
          { label: 'Delete', variant: 'destructive', onPress: deleteRecording },
        ]}
      />
    );
  }

  const renameItem: MenuItem = {
    label: 'Rename',
    icon: Pencil,
    onSelect: () => onChange({ ...prompt, kind: 'rename' }),
  };
  const items: MenuItem[] = [
    ...(isSaved ? [renameItem] : []),
    {
      label: 'Export MIDI',
      detail: 'Everything on one track',
      icon: Share,
      onSelect: () => void exporter.exportRecording(recording, 'singleTrack'),
    },
    {
      label: 'Export separate tracks',
      detail: 'One for melody, one for chords',
      icon: Layers,
      onSelect: () => void exporter.exportRecording(recording, 'separateTracks'),
    },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onSelect: () => onChange({ ...prompt, kind: 'delete' }),
    },
  ];
  return <Menu title={recording.name} items={items} onClose={closePrompt} />;
}
