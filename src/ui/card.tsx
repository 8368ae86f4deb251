import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from './tokens';

interface CardProps extends ViewProps {
  /** For content other than rows, which bring their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.large, backgroundColor: colors.surface },
  padded: { padding: spacing.large, gap: spacing.medium },
});
