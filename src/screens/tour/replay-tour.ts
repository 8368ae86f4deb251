import type { SettingsStore } from '../../settings/settings-store';
import { returnToPlay } from '../../ui/sheet-navigation';

export function replayTour(settings: SettingsStore): void {
  settings.updateSettings({ tourCompleted: false });
  returnToPlay();
}
