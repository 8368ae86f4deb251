import type { LucideIcon } from 'lucide-react-native';
import Laptop from 'lucide-react-native/icons/laptop';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import { summarizeConnection, type ConnectionSummary } from '../../../network/connection-summary';
import { colors, spacing } from '../../../ui/tokens';
import { openSheet } from '../../open-sheet';
import { useServices } from '../../services-context';
import type { Rect } from '../layout/rect';
import { SurfaceButton } from '../surface/surface-button';
import { SurfaceText } from '../surface/surface-text';
import { WarningDot } from './warning-dot';

const ICONS: Record<ConnectionSummary['activity'], LucideIcon> = {
  off: WifiOff,
  searching: Search,
  advertising: RadioTower,
  jam: Users,
  muted: VolumeX,
  midi: Laptop,
};

const HEALTH_COLORS: Record<ConnectionSummary['health'], string> = {
  idle: colors.secondaryText,
  pending: colors.text,
  connected: colors.success,
  impaired: colors.warning,
};

/** Shows the mode as an icon, its health as a colour and a dot, and the number of guests. */
export function ConnectionsButton({ rect }: { rect: Rect }): ReactElement {
  const { connections } = useServices();
  const { activity, health, guestCount, description } = summarizeConnection({
    mode: useSnapshot(connections.state).mode,
    guest: useSnapshot(connections.guest.state),
    host: useSnapshot(connections.host.state),
    midiConnection: useSnapshot(connections.midiState).sender?.state.connection,
  });
  const Icon = ICONS[activity];

  return (
    <SurfaceButton
      testID="connections-button"
      accessibilityLabel={`Connections, ${description}`}
      rect={rect}
      onPress={() => openSheet('/connections')}
      style={styles.button}
    >
      <Icon aria-hidden size={guestCount ? 18 : 20} color={HEALTH_COLORS[health]} />
      {guestCount ? <SurfaceText style={styles.count}>{guestCount}</SurfaceText> : null}
      {health === 'impaired' && <WarningDot />}
    </SurfaceButton>
  );
}

const styles = StyleSheet.create({
  button: { gap: 2 * spacing.hairline },
  count: { fontSize: 14, fontVariant: ['tabular-nums'] },
});
