import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import type { NoteLabelStyle } from '../../theory/note-labels';
import { Section } from '../../ui/section';
import { SegmentedControl, type SegmentOption } from '../../ui/segmented-control';
import { useServices } from '../services-context';

const LABEL_OPTIONS: SegmentOption<NoteLabelStyle>[] = [
  { value: 'letters', label: 'C  D  E', accessibilityLabel: 'C D E, letters' },
  { value: 'degrees', label: '1  2  3', accessibilityLabel: '1 2 3, degree numbers' },
  { value: 'solfege', label: 'do re mi' },
  { value: 'none', label: 'None' },
];

const LABEL_DESCRIPTIONS: Record<NoteLabelStyle, string> = {
  letters: 'Each note shows its letter.',
  degrees: 'Each note shows its degree: its number in the scale.',
  solfege: 'The first note of the scale is always do.',
  none: 'No labels, so you can find the notes by ear.',
};

export function NoteLabelsSection(): ReactElement {
  const { settings } = useServices();
  const { noteLabels } = useSnapshot(settings.state);
  return (
    <Section title="Note labels" footer={LABEL_DESCRIPTIONS[noteLabels]}>
      <SegmentedControl
        accessibilityLabel="Note labels"
        testIDPrefix="note-labels-option"
        options={LABEL_OPTIONS}
        value={noteLabels}
        onChange={(value) => settings.updateSettings({ noteLabels: value })}
      />
    </Section>
  );
}
