import { router } from 'expo-router';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { ProgressionSection } from '../progressions/progression-section';
import { ArpeggioSection } from './arpeggio-section';
import { InstrumentSection } from './instrument-section';
import { KeySection } from './key-section';
import { MetronomeSection } from './metronome-section';
import { OctaveSection } from './octave-section';
import { OverrideNotice } from './override-notice';
import { PlayingAidsSection } from './playing-aids-section';
import { NoteLabelsSection } from './note-labels-section';
import { ScaleSection } from './scale-section';
import { TempoSection } from './tempo-section';

export function SetupScreen(): ReactElement {
  return (
    <Sheet
      title="Setup"
      testID="setup-screen"
      headerActions={
        <>
          <IconButton
            testID="setup-connections-button"
            accessibilityLabel="Connections"
            icon={Wifi}
            onPress={() => router.push('/connections')}
          />
          <IconButton
            testID="setup-settings-button"
            accessibilityLabel="Settings"
            icon={SettingsIcon}
            onPress={() => router.push('/settings')}
          />
        </>
      }
    >
      <OverrideNotice />
      <KeySection />
      <ScaleSection />
      <OctaveSection />
      <InstrumentSection />
      <TempoSection />
      <MetronomeSection />
      <ArpeggioSection />
      <ProgressionSection />
      <NoteLabelsSection />
      <PlayingAidsSection />
    </Sheet>
  );
}
