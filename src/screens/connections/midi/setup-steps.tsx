import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { colors, spacing } from '../../../ui/tokens';
import { LocalAddressRow } from '../local-address-row';

const SYSTEMS = [
  { value: 'mac', label: 'Mac' },
  { value: 'windows', label: 'Windows' },
  { value: 'linux', label: 'Linux' },
] as const;

type OperatingSystem = (typeof SYSTEMS)[number]['value'];

const STEP_NUMBER_SIZE = 24;

function getSteps(system: OperatingSystem, deviceName: string): string[] {
  const connectStep = `Pick “${deviceName}” in the Directory and click Connect.`;
  switch (system) {
    case 'mac':
      return [
        'Open Audio MIDI Setup. Choose Window, Show MIDI Studio, then click the globe.',
        'Click + under My Sessions, and tick the new session.',
        connectStep,
      ];
    case 'windows':
      return [
        'Install rtpMIDI, which is free for private use, and open it.',
        'Click + under My Sessions, and tick the new session.',
        connectStep,
      ];
    case 'linux':
      return [
        'Install rtpmidid and start it.',
        `“${deviceName}” appears as one of its MIDI ports.`,
        'Connect that port to your music program.',
      ];
  }
}

interface SetupStepsProps {
  /** As computers list it. */
  deviceName: string;
  /** With their port, which these programs ask for. */
  addresses: readonly string[];
}

export function SetupSteps({ deviceName, addresses }: SetupStepsProps): ReactElement {
  const [system, setSystem] = useState<OperatingSystem>('mac');

  return (
    <Section title="Set up the computer">
      <SegmentedControl
        accessibilityLabel="Kind of computer"
        testIDPrefix="setup-steps"
        options={SYSTEMS}
        value={system}
        onChange={setSystem}
      />
      <Card isPadded role="list" style={styles.steps}>
        {getSteps(system, deviceName).map((step, index) => (
          <View key={step} role="listitem" style={styles.step}>
            <View aria-hidden style={styles.stepNumber}>
              <Text variant="overline" maxFontSizeMultiplier={1} style={styles.digit}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </Card>
      <LocalAddressRow addresses={addresses} subtitle="Add this address if it isn’t listed" />
    </Section>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.large },
  step: { flexDirection: 'row', gap: spacing.large },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: STEP_NUMBER_SIZE,
    height: STEP_NUMBER_SIZE,
    borderRadius: STEP_NUMBER_SIZE / 2,
    backgroundColor: colors.raised,
  },
  digit: { letterSpacing: 0 },
  stepText: { flex: 1, minWidth: 0, paddingTop: 3 },
});
