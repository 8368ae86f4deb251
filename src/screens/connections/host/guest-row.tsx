import UserMinus from 'lucide-react-native/icons/user-minus';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getProgramName } from '../../../midi/general-midi';
import type { GuestSummary } from '../../../network/jam/host-state';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { colors, LARGE_FONT_SCALE, spacing } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { useProxySelector } from '../../use-proxy-selector';
import { LatencyLabel } from '../latency-label';
import { getAvatarColor, PlayerAvatar } from '../player-avatar';
import { ActivityLight } from './activity-light';

export function GuestRow({ guest }: { guest: GuestSummary }): ReactElement {
  const { host } = useServices().connections;
  const { channel, name, instrumentPreset, isMuted, isReachable } = guest;
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;

  return (
    <View testID="guest-row" style={styles.row}>
      <View>
        <ActivityLight channel={channel} color={getAvatarColor(name)} />
        <PlayerAvatar name={name} isDimmed={isMuted || !isReachable} />
      </View>
      <View accessible style={[styles.texts, hasLargeText && styles.wideTexts]}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color={isReachable ? colors.secondaryText : colors.warning}>
            {isReachable ? getProgramName(instrumentPreset) : 'Reconnecting…'}
          </Text>
          {isReachable && <GuestLatency channel={channel} />}
        </View>
      </View>
      <IconButton
        testID="mute-guest-button"
        role="switch"
        accessibilityLabel={`Mute ${name}`}
        icon={isMuted ? VolumeX : Volume2}
        isChecked={isMuted}
        color={isMuted ? colors.warning : colors.secondaryText}
        onPress={() => host.setGuestMuted(channel, !isMuted)}
      />
      <IconButton
        testID="remove-guest-button"
        accessibilityLabel={`Remove ${name}`}
        icon={UserMinus}
        color={colors.secondaryText}
        onPress={() => host.removeGuest(channel)}
      />
    </View>
  );
}

/** The only reader of `latencyMs`: rendering every row each second would delay the guests' notes. */
function GuestLatency({ channel }: { channel: number }): ReactElement {
  const latencyMs = useProxySelector(
    useServices().connections.host.state,
    ({ guests }) => guests.find((guest) => guest.channel === channel)?.latencyMs ?? null,
  );
  return <LatencyLabel latencyMs={latencyMs} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.large,
    paddingRight: spacing.hairline,
    paddingVertical: spacing.small,
  },
  texts: { flex: 1, gap: spacing.hairline, paddingLeft: spacing.large },
  // Leaves no room for the buttons, which wrap to a row beneath.
  wideTexts: { minWidth: '80%', paddingRight: spacing.medium },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.medium },
});
