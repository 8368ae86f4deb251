import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/tokens';
import { useServices } from '../services-context';
import {
  COMMAND_BINDINGS,
  HIGH_STRIP_KEY_CODES,
  LOW_STRIP_KEY_CODES,
  PAD_KEY_CODES,
  type KeyCombination,
} from './key-bindings';
import { useKeyLabels } from './use-key-labels';

const NOTE_ROWS = [
  { description: 'Hold chords 1 to 7', codes: PAD_KEY_CODES },
  { description: 'Play the strip', codes: LOW_STRIP_KEY_CODES },
  { description: 'Play the strip an octave up', codes: HIGH_STRIP_KEY_CODES },
];

const NAVIGATION_ROWS = [
  { description: 'Go to the next control', code: 'Tab' },
  { description: 'Press that control', code: 'Enter' },
  { description: 'Close or go back', code: 'Esc' },
];

export function ShortcutsScreen(): ReactElement {
  const { keyboard } = useServices().platform;
  const getKeyLabel = useKeyLabels();

  function getCombinationLabels({ code, isShiftDown, isCommandDown }: KeyCombination): string[] {
    const labels = [
      isCommandDown && keyboard?.commandKeyName,
      isShiftDown && 'Shift',
      getKeyLabel(code),
    ];
    return labels.filter((label) => typeof label === 'string');
  }

  return (
    <Sheet title="Keyboard Shortcuts" testID="shortcut-list">
      <Section title="Notes">
        <Card>
          {NOTE_ROWS.map(({ description, codes }) => (
            <ShortcutRow
              key={description}
              description={description}
              alternatives={[codes.flatMap((code) => getCombinationLabels({ code }))]}
            />
          ))}
        </Card>
      </Section>
      <Section title="Controls">
        <Card>
          {COMMAND_BINDINGS.map(({ description, combinations }) => (
            <ShortcutRow
              key={description}
              description={description}
              alternatives={combinations.map(getCombinationLabels)}
            />
          ))}
        </Card>
      </Section>
      <Section title="Getting around">
        <Card>
          {NAVIGATION_ROWS.map(({ description, code }) => (
            <ShortcutRow key={description} description={description} alternatives={[[code]]} />
          ))}
        </Card>
      </Section>
    </Sheet>
  );
}

/** Each of `alternatives` is a list of key labels. */
function ShortcutRow({
  description,
  alternatives,
}: {
  description: string;
  alternatives: string[][];
}): ReactElement {
  return (
    <View style={styles.row}>
      <Text style={styles.description}>{description}</Text>
      <View style={styles.keys}>
        {alternatives.map((labels, index) => (
          <Fragment key={labels.join()}>
            {index > 0 && (
              <Text variant="caption" color={colors.secondaryText}>
                or
              </Text>
            )}
            {labels.map((label) => (
              <View key={label} style={styles.key}>
                <Text variant="label" style={styles.keyLabel}>
                  {label}
                </Text>
              </View>
            ))}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: 10,
  },
  description: { flexGrow: 1, flexShrink: 1 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: 4 },
  key: {
    minWidth: 26,
    minHeight: 28,
    paddingHorizontal: spacing.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.small,
    borderBottomWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.raised,
  },
  keyLabel: { fontSize: 13 },
});
