import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/tokens';
import { reflowText } from './reflow-text';

export interface License {
  name: string;
  version?: string;
  /** An SPDX expression. */
  license?: string;
  text: string;
}

interface LicenseRowProps {
  entry: License;
  isExpanded: boolean;
  onToggle: () => void;
}

export function LicenseRow({ entry, isExpanded, onToggle }: LicenseRowProps): ReactElement {
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Card style={styles.card}>
      <ListRow
        testID="license-row"
        title={entry.name}
        subtitle={[entry.version, entry.license].filter(Boolean).join(' · ')}
        aria-expanded={isExpanded}
        trailing={<Chevron aria-hidden size={20} color={colors.secondaryText} />}
        onPress={onToggle}
      />
      {isExpanded && (
        <Text
          testID="license-text"
          variant="caption"
          color={colors.secondaryText}
          selectable
          style={styles.text}
        >
          {reflowText(entry.text)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.small },
  text: { padding: spacing.large, paddingTop: spacing.small, lineHeight: 19 },
});
