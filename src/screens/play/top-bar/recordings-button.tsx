import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { openSheet } from '../../open-sheet';
import { useServices } from '../../services-context';
import { keepTourRecording } from '../../tour/keep-tour-recording';
import { useProxySelector } from '../../use-proxy-selector';
import type { Rect } from '../layout/rect';
import { BarButton } from './bar-button';
import { WarningDot } from './warning-dot';

export function RecordingsButton({ rect }: { rect: Rect }): ReactElement {
  const services = useServices();
  const { library, draft } = services.recordings;
  const hasUnsavedRecording = useProxySelector(
    library.state,
    (state) => state.unsavedRecordings.length > 0,
  );

  function openRecordings(): void {
    // The tour's last step points here, and the list shows a draft only once it is kept.
    if (draft.state.draftId !== null) keepTourRecording(services);
    openSheet('/recordings');
  }

  return (
    <BarButton
      testID="recordings-button"
      accessibilityLabel={hasUnsavedRecording ? 'Recordings, one is not saved' : 'Recordings'}
      icon={ListMusic}
      rect={rect}
      onPress={openRecordings}
    >
      {hasUnsavedRecording && <WarningDot />}
    </BarButton>
  );
}
