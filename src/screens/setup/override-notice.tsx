import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import type { OverrideSource } from '../../settings/settings-store';
import { Notice } from '../../ui/notice';
import { useServices } from '../services-context';

export const OVERRIDE_TEXTS: Record<
  OverrideSource,
  { title: string; message: string; tempoReason: string }
> = {
  jam: {
    title: 'The jam’s host sets the key, scale and tempo',
    message: 'Yours come back when you leave the jam.',
    tempoReason: 'The jam’s host sets the tempo.',
  },
  playAlong: {
    title: 'Playing along with a recording',
    message: 'It sets the key, scale and tempo. Yours come back when you stop it.',
    tempoReason: 'The recording sets the tempo.',
  },
};

/** Says why the key, scale and tempo are locked. */
export function OverrideNotice(): ReactElement | null {
  const { overrideSource } = useSnapshot(useServices().settings.state);
  if (!overrideSource) return null;
  const { title, message } = OVERRIDE_TEXTS[overrideSource];
  return <Notice testID="override-notice" icon={Lock} title={title} message={message} />;
}
