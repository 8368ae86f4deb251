import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecordingSummary } from '../../recording/recording';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/tokens';
import { useServices } from '../services-context';

/** Says that a recording is in memory only, and offers the two ways to keep it. */
export function UnsavedNotice({ recording }: { recording: RecordingSummary }): ReactElement {
  const { library, exporter } = useServices().recordings;
  return (
    <View style={styles.notice}>
      <View style={styles.message}>
        <TriangleAlert aria-hidden size={18} color={colors.warning} />
        <Text variant="caption" color={colors.warning} style={styles.text}>
          Not saved. Free up some storage and try again, or export it before you close the app.
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          testID="retry-save-button"
          label="Try again"
          icon={RotateCw}
          variant="primary"
          onPress={() => void library.retrySave(recording.id)}
          style={styles.action}
        />
        <Button
          label="Export"
          icon={Share}
          onPress={() => void exporter.exportRecording(recording, 'singleTrack')}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.large, padding: spacing.large, backgroundColor: colors.panel },
  message: { flexDirection: 'row', gap: spacing.medium },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
