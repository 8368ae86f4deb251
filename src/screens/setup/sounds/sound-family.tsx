import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getProgramName, type ProgramFamily } from '../../../midi/general-midi';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { colors, radii, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { SoundSelection } from './use-sound-selection';

interface SoundFamilyProps {
  family: ProgramFamily;
  selection: SoundSelection;
}

export function SoundFamily({ family, selection }: SoundFamilyProps): ReactElement {
  return (
    <Section title={family.name}>
      <Card role="radiogroup" aria-label={family.name} style={styles.card}>
        {family.programs.map((program) => {
          const isSelected = program === selection.selectedProgram;
          const isLoading = isSelected && selection.isLoading;
          return (
            <Touchable
              key={program}
              testID={`sound-option-${program}`}
              role="radio"
              accessibilityLabel={getProgramName(program)}
              isChecked={isSelected}
              aria-busy={isLoading}
              onPress={() => selection.selectProgram(program)}
              style={[styles.row, isSelected && styles.selectedRow]}
            >
              <Text
                variant={isSelected ? 'label' : 'body'}
                color={isSelected ? colors.inverseText : colors.text}
                style={styles.name}
              >
                {getProgramName(program)}
              </Text>
              {isLoading && <ActivityIndicator aria-hidden color={colors.inverseText} />}
              {isSelected && !isLoading && (
                <Check aria-hidden size={20} color={colors.inverseText} />
              )}
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.small },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.medium,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  selectedRow: { backgroundColor: colors.text },
  name: { flex: 1 },
});
