import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { colors, spacing } from './tokens';

interface SectionProps {
  title: string;
  /** A sentence under the content. */
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
      {footer ? (
        <Text variant="caption" color={colors.secondaryText} style={styles.text}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

export function SectionTitle({ title }: Pick<SectionProps, 'title'>): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="overline"
      color={colors.secondaryText}
      style={styles.text}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.medium },
  text: { paddingHorizontal: spacing.hairline },
});
