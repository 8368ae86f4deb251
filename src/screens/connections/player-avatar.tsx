import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { getElement } from '../../base/get-element';
import { NAME_COLORS } from '../../network/connection-names';
import { DEGREES } from '../../theory/scales';
import { Text } from '../../ui/text';
import { colors, getDegreePalette } from '../../ui/tokens';
import { BADGE_SIZE } from './icon-badge';

/** "Blue Fox" is blue. Any other name gets a colour from its characters, the same on every device. */
export function getAvatarColor(name: string): string {
  const namedIndex = NAME_COLORS.findIndex((colorName) => name.startsWith(`${colorName} `));
  const characterSum = Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const colorIndex = namedIndex >= 0 ? namedIndex : characterSum % DEGREES.length;
  return getDegreePalette(getElement(DEGREES, colorIndex)).vivid;
}

interface PlayerAvatarProps {
  name: string;
  /** Grey, for a player who cannot be heard. */
  isDimmed?: boolean;
}

export function PlayerAvatar({ name, isDimmed = false }: PlayerAvatarProps): ReactElement {
  const [initial = ''] = splitGraphemes(name);
  const backgroundColor = isDimmed ? colors.raised : getAvatarColor(name);
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <Text
        variant="heading"
        color={isDimmed ? colors.secondaryText : colors.inverseText}
        maxFontSizeMultiplier={1}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

/** The user's own avatar, in the colour that the host sees. */
export function OwnAvatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getAvatarColor(name) }]}>
      <UserRound size={22} color={colors.inverseText} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    overflow: 'hidden',
  },
});
