import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, getDegreePalette } from '../../ui/tokens';

export const BADGE_SIZE = 40;

export type BadgeTone = keyof typeof TONES;

const TONES = {
  neutral: { backgroundColor: colors.raised, color: colors.text },
  blue: { backgroundColor: getDegreePalette(5).vivid, color: colors.inverseText },
  orange: { backgroundColor: getDegreePalette(2).vivid, color: colors.inverseText },
  violet: { backgroundColor: getDegreePalette(6).vivid, color: colors.inverseText },
  success: { backgroundColor: getDegreePalette(4).middle, color: colors.success },
  warning: { backgroundColor: getDegreePalette(3).middle, color: colors.warning },
};

interface IconBadgeProps {
  icon: LucideIcon | 'spinner';
  tone?: BadgeTone;
}

export function IconBadge({ icon: Icon, tone = 'neutral' }: IconBadgeProps): ReactElement {
  const { backgroundColor, color } = TONES[tone];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      {Icon === 'spinner' ? <ActivityIndicator color={color} /> : <Icon size={20} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
  },
});
