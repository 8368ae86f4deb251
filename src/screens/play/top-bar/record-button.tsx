import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { colors } from '../../../ui/tokens';
import { useKeyLabels } from '../../keyboard/use-key-labels';
import { formatDuration } from '../../../base/format-duration';
import { useServices } from '../../services-context';
import type { Rect } from '../layout/rect';
import { SurfaceButton } from '../surface/surface-button';
import { SurfaceText } from '../surface/surface-text';

export function RecordButton({ rect }: { rect: Rect }): ReactElement {
  const { recorder } = useServices().recordings;
  const { isRecording, elapsedSeconds } = useSnapshot(recorder.state);
  const label = isRecording ? formatDuration(elapsedSeconds) : 'Rec';
  const getKeyLabel = useKeyLabels();
  return (
    <SurfaceButton
      testID="record-button"
      accessibilityLabel={`${label}, ${isRecording ? 'stop' : 'start'} recording`}
      isOn={isRecording}
      rect={rect}
      keyLabel={getKeyLabel('Space')}
      onPress={recorder.toggleRecording}
      style={[styles.button, isRecording && styles.recordingButton]}
    >
      <View style={[styles.symbol, isRecording && styles.stopSymbol]} />
      <SurfaceText color={isRecording ? colors.white : colors.text} style={styles.label}>
        {label}
      </SurfaceText>
    </SurfaceButton>
  );
}

const styles = StyleSheet.create({
  button: { gap: 5, paddingHorizontal: 5 },
  recordingButton: { backgroundColor: colors.recording },
  symbol: { width: 11, height: 11, borderRadius: 6, backgroundColor: colors.recordingIcon },
  stopSymbol: { borderRadius: 3, backgroundColor: colors.white },
  label: { flexShrink: 1, fontSize: 14, fontVariant: ['tabular-nums'] },
});
