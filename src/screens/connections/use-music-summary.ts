import { useSnapshot } from 'valtio';
import { formatTonality } from '../../theory/note-names';
import { useServices } from '../services-context';

/** Returns the effective key, scale and tempo, as in "E♭ Major · 120 BPM". */
export function useMusicSummary(): string {
  const { key, scale, tempo } = useSnapshot(useServices().settings.state);
  return `${formatTonality({ key, scale }).replace(' ', '\u00a0')} · ${tempo}\u00a0BPM`;
}
