import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow, type ButtonAction } from '../../ui/button-row';
import { Card } from '../../ui/card';
import { returnToPlay } from '../../ui/sheet-navigation';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/tokens';
import { IconBadge, type BadgeTone } from './icon-badge';
import { LatencyLabel } from './latency-label';

export const PLAY_ACTION: ButtonAction = {
  label: 'Play',
  variant: 'primary',
  testID: 'start-playing-button',
  onPress: returnToPlay,
};

export interface StatusCardProps {
  icon: LucideIcon | 'spinner';
  tone?: BadgeTone;
  title: string;
  subtitle?: string;
  latencyMs?: number | null;
  /** What the state means for the user, or what to do next. */
  message?: string;
  actions?: readonly ButtonAction[];
  testID?: string;
}

/** The state of one connection, with what the user can do about it. */
export function StatusCard(props: StatusCardProps): ReactElement {
  const { icon, tone, title, subtitle, latencyMs, message, actions, testID } = props;
  return (
    <Card testID={testID} isPadded style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          {subtitle ? (
            <View style={styles.details}>
              <Text aria-live="polite" variant="caption" color={colors.secondaryText}>
                {subtitle}
              </Text>
              <LatencyLabel latencyMs={latencyMs ?? null} />
            </View>
          ) : null}
        </View>
      </View>
      {message ? <Text color={colors.secondaryText}>{message}</Text> : null}
      {actions && <ButtonRow actions={actions} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.large },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
  texts: { flex: 1, gap: spacing.hairline },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.medium },
});
