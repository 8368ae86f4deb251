import { useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';
import { useServices } from '../../services-context';
import { createSoundPreview } from './sound-preview';

export interface SoundSelection {
  selectedProgram: number;
  /** Whether the selected program's samples are being read. */
  isLoading: boolean;
  /** Saves `program` as the instrument and previews it. */
  selectProgram: (program: number) => void;
}

export function useSoundSelection(): SoundSelection {
  const { settings, soundEngine, platform } = useServices();
  const { instrumentPreset } = useSnapshot(settings.state);
  const { loadingPrograms } = useSnapshot(soundEngine.state);
  const [preview] = useState(() => createSoundPreview(soundEngine, platform.clock));
  useEffect(() => () => void preview.stopPreview(), [preview]);

  return {
    selectedProgram: instrumentPreset,
    isLoading: loadingPrograms.includes(instrumentPreset),
    selectProgram(program) {
      settings.updateSettings({ instrumentPreset: program });
      void preview.playPreview(settings.getSettings());
    },
  };
}
