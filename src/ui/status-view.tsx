import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { colors, spacing } from './tokens';

interface StatusViewProps {
  kind: 'empty' | 'loading' | 'error';
  title: string;
  /** What to do next. */
  message?: string;
  icon?: LucideIcon;
  /** Buttons. */
  children?: ReactNode;
  testID?: string;
}

const BADGE_SIZE = 56;

/** Stands in for content that is empty, loading or failed, on a sheet or inside a `Card`. */
export function StatusView({
  kind,
  title,
  message,
  icon: Icon = CircleAlert,
  children,
  testID,
}: StatusViewProps): ReactElement {
  return (
    <View testID={testID} style={styles.container}>
      <View aria-hidden style={styles.badge}>
        {kind === 'loading' ? (
          <ActivityIndicator color={colors.text} />
        ) : (
          <Icon size={26} color={kind === 'error' ? colors.danger : colors.secondaryText} />
        )}
      </View>
      <View role={kind === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.texts}>
        <Text variant="heading" style={styles.text}>
          {title}
        </Text>
        {message ? (
          <Text color={colors.secondaryText} style={styles.text}>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.large,
    padding: spacing.section,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.raised,
  },
  texts: { alignSelf: 'stretch', gap: spacing.small },
  text: { textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.medium,
  },
});
