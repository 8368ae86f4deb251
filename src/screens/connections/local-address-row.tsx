import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/list-row';
import { IconBadge } from './icon-badge';

interface LocalAddressRowProps {
  addresses: readonly string[];
  /** Says who types the address. */
  subtitle: string;
}

export function LocalAddressRow(props: LocalAddressRowProps): ReactElement | null {
  if (props.addresses.length === 0) return null;
  return (
    <ListRow
      testID="local-address"
      leading={<IconBadge icon={MapPin} />}
      title={props.addresses.join(' or ')}
      subtitle={props.subtitle}
    />
  );
}
