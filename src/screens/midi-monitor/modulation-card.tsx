import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { MAX_MIDI_VALUE } from '../../midi/events';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { colors, getDegreePalette, radii, spacing } from '../../ui/tokens';
import type { EventSummary } from './summarize-events';

const LISTED_VALUE_COUNT = 6;
const GRAPH_WIDTH = 400;
const GRAPH_PALETTE = getDegreePalette(6);

export function ModulationCard({ summary }: { summary: EventSummary }): ReactElement {
  const { modulation, modulationValues } = summary;
  return (
    <Card isPadded>
      <View style={styles.row}>
        <View accessible style={styles.value}>
          <Text testID="modulation-value" variant="display">
            {modulation}
          </Text>
          <Text variant="caption" color={colors.secondaryText}>
            of {MAX_MIDI_VALUE}
          </Text>
        </View>
        <ModulationGraph values={modulationValues} />
      </View>
      <Text
        testID="modulation-history"
        variant="caption"
        color={colors.secondaryText}
        style={styles.history}
      >
        {modulationValues.length === 0
          ? 'Touch higher on the strip to raise it.'
          : `Highest ${Math.max(...modulationValues)} · Latest ${modulationValues.slice(-LISTED_VALUE_COUNT).join(', ')}`}
      </Text>
    </Card>
  );
}

/** Draws `values` as steps of equal width, from 0 at the left. */
function ModulationGraph({ values }: { values: readonly number[] }): ReactElement {
  const stepWidth = GRAPH_WIDTH / (values.length + 1);
  const points = [0, ...values]
    .map((value, index) => {
      const y = MAX_MIDI_VALUE - value;
      return `${index * stepWidth},${y} ${(index + 1) * stepWidth},${y}`;
    })
    .join(' ');
  return (
    <View aria-hidden style={styles.graph}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 -4 ${GRAPH_WIDTH} ${MAX_MIDI_VALUE + 8}`}
        preserveAspectRatio="none"
      >
        <Polygon
          points={`${points} ${GRAPH_WIDTH},${MAX_MIDI_VALUE}`}
          fill={GRAPH_PALETTE.middle}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={GRAPH_PALETTE.vivid}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
  value: { minWidth: 64 },
  history: { fontVariant: ['tabular-nums'] },
  graph: {
    flex: 1,
    height: 64,
    padding: spacing.medium,
    borderRadius: radii.small,
    backgroundColor: colors.panel,
  },
});
