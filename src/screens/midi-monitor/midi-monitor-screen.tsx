import Activity from 'lucide-react-native/icons/activity';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSnapshot } from 'valtio';
import type { PerformanceEvent } from '../../midi/events';
import type { CancelTimer } from '../../timing/clock';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { isWideWindow } from '../../ui/sheet-layout';
import { StatusView } from '../../ui/status-view';
import { spacing } from '../../ui/tokens';
import { useServices } from '../services-context';
import { ModulationCard } from './modulation-card';
import { NoteRow } from './note-row';
import { summarizeEvents } from './summarize-events';

const REFRESH_INTERVAL_MS = 50;

export function MidiMonitorScreen(): ReactElement {
  return (
    <Sheet title="MIDI monitor" testID="midi-monitor-screen">
      <MonitorSections />
    </Sheet>
  );
}

function MonitorSections(): ReactElement {
  const { settings } = useServices();
  const { key, scale } = useSnapshot(settings.state);
  const isPlayVisible = isWideWindow(useWindowDimensions());
  const summary = summarizeEvents(useThrottledEvents());

  return (
    <>
      <Section title="Modulation">
        <ModulationCard summary={summary} />
      </Section>
      <Section title="Last notes">
        {summary.notes.length === 0 ? (
          <Card>
            <StatusView
              kind="empty"
              icon={Activity}
              title="No notes yet"
              message={
                isPlayVisible
                  ? 'Play the strip or a chord, and its notes appear here.'
                  : 'Play the strip or a chord, then come back to see its notes.'
              }
            />
          </Card>
        ) : (
          <Card role="list" style={styles.notes}>
            {summary.notes.map((note) => (
              <NoteRow key={note.noteId} note={note} tonality={{ key, scale }} />
            ))}
          </Card>
        )}
      </Section>
    </>
  );
}

/** Returns the event history, at most once per interval, so that a slide does not render per event. */
function useThrottledEvents(): readonly PerformanceEvent[] {
  const { eventHistory, platform } = useServices();
  const [events, setEvents] = useState(eventHistory.getEvents);

  useLayoutEffect(() => {
    let cancelRefresh: CancelTimer | null = null;
    const unsubscribe = eventHistory.subscribe(() => {
      cancelRefresh ??= platform.clock.startTimeout(() => {
        cancelRefresh = null;
        setEvents(eventHistory.getEvents());
      }, REFRESH_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      cancelRefresh?.();
    };
  }, [eventHistory, platform]);

  return events;
}

const styles = StyleSheet.create({
  notes: { paddingVertical: spacing.medium },
});
