import type { LucideIcon } from 'lucide-react-native';
import Laptop from 'lucide-react-native/icons/laptop';
import Power from 'lucide-react-native/icons/power';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Users from 'lucide-react-native/icons/users';
import type { ConnectionMode } from '../../settings/settings-schema';

export const MODE_LABELS: Record<ConnectionMode, { label: string; icon: LucideIcon }> = {
  off: { label: 'Off', icon: Power },
  midi: { label: 'Send MIDI to computer', icon: Laptop },
  join: { label: 'Join jam', icon: Users },
  host: { label: 'Host jam', icon: RadioTower },
};
