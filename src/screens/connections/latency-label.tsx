import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { colors } from '../../ui/tokens';

/** One-way delays from which a player feels the network, and from which playing in time is hard. */
const NOTICEABLE_LATENCY_MS = 30;
const DISRUPTIVE_LATENCY_MS = 80;

function getLatencyColor(latencyMs: number): string {
  if (latencyMs >= DISRUPTIVE_LATENCY_MS) return colors.danger;
  return latencyMs >= NOTICEABLE_LATENCY_MS ? colors.warning : colors.success;
}

/** Shows nothing while `latencyMs` is not measured. */
export function LatencyLabel({ latencyMs }: { latencyMs: number | null }): ReactElement | null {
  if (latencyMs === null) return null;
  return (
    <Text variant="label" color={getLatencyColor(latencyMs)} style={styles.label}>
      {`${Math.round(latencyMs)}\u00a0ms`}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 13, fontVariant: ['tabular-nums'] },
});
