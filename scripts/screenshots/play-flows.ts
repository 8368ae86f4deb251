import { createHoldStep, createSetupStep, createTapStep, type Driver, type Flow } from './flow';

const holdChordAndNote = createHoldStep('chord-pad-1', 'strip-cell-5');

async function recordTune({ tapViews }: Driver): Promise<void> {
  await tapViews('strip-cell-2', 'strip-cell-4', 'strip-cell-7', 'record-button');
}

async function playFourChords({ tapViews, holdView }: Driver): Promise<void> {
  await tapViews('chord-pad-6', 'chord-pad-4', 'chord-pad-5');
  await holdView('chord-pad-1');
}

export const PLAY_FLOWS: Flow[] = [
  {
    scenario: 'first-launch',
    states: [
      { name: 'tour-1-slide' },
      { name: 'tour-2-modulation', runSteps: createTapStep('tour-next') },
      { name: 'tour-3-chord', runSteps: createTapStep('tour-next') },
      { name: 'tour-4-arpeggio', runSteps: createTapStep('tour-next') },
      { name: 'tour-5-arpeggio-on', runSteps: createTapStep('arp-button') },
      { name: 'tour-6-record', runSteps: createTapStep('tour-next') },
      { name: 'tour-7-recording', runSteps: createTapStep('record-button') },
      { name: 'tour-8-playback', runSteps: recordTune },
    ],
  },
  {
    scenario: 'play',
    states: [
      { name: 'play-idle' },
      { name: 'play-interval', prepareCapture: createHoldStep('strip-cell-2', 'strip-cell-6') },
      {
        name: 'play-chord',
        runSteps: createTapStep('inversion-up'),
        prepareCapture: playFourChords,
      },
      {
        name: 'play-hold',
        runSteps: createTapStep('chord-latch-button', 'arp-button', 'metronome-button'),
        prepareCapture: createTapStep('chord-pad-5', 'chord-pad-4'),
      },
      {
        name: 'play-recording',
        runSteps: createTapStep(
          'chord-latch-button',
          'arp-button',
          'metronome-button',
          'record-button',
        ),
        prepareCapture: holdChordAndNote,
      },
      { name: 'play-quality-selector', runSteps: createTapStep('quality-button-5') },
    ],
  },
  {
    scenario: 'play',
    states: [
      { name: 'theory-idle', runSteps: createTapStep('readout') },
      { name: 'theory-chord', prepareCapture: playFourChords },
      {
        name: 'theory-with-guide',
        runSteps: createTapStep('setup-button', 'progression-button', 'progression-option-pop'),
        prepareCapture: createHoldStep('chord-pad-7'),
      },
    ],
  },
  {
    scenario: 'play',
    states: [
      {
        name: 'guide-list',
        runSteps: createTapStep('setup-button', 'progression-button'),
        maxPageCount: 2,
      },
      { name: 'guide-next-pad', runSteps: createTapStep('progression-option-pop') },
      {
        name: 'guide-loop',
        runSteps: createTapStep(
          'guide-steps',
          'progression-option-twelve-bar',
          'guide-loop-button',
        ),
      },
    ],
  },
  {
    scenario: 'play',
    states: [
      ...['degrees', 'solfege', 'none'].map((style) => ({
        name: `labels-${style}`,
        runSteps: createSetupStep(`note-labels-option-${style}`),
        prepareCapture: holdChordAndNote,
      })),
      {
        name: 'labels-one-octave',
        runSteps: createSetupStep('note-labels-option-letters', 'one-octave-switch'),
        prepareCapture: createHoldStep('chord-pad-6'),
      },
    ],
  },
  {
    scenario: 'play',
    states: [
      {
        name: 'key-f-sharp-major',
        runSteps: createSetupStep('key-option-6'),
        prepareCapture: createHoldStep('chord-pad-7'),
      },
      {
        name: 'key-e-flat-blues',
        runSteps: createSetupStep('key-option-3', 'scale-option-blues'),
        prepareCapture: createHoldStep('chord-pad-6', 'strip-cell-3'),
      },
      {
        name: 'key-flat-seven-major-seventh',
        async runSteps(driver) {
          await createSetupStep('scale-option-mixolydian')(driver);
          await driver.tapViews('quality-button-7', 'quality-option-major7', 'inversion-up');
          await driver.tapViews('voicing-button', 'voicing-button');
        },
        prepareCapture: createHoldStep('chord-pad-7'),
      },
    ],
  },
  {
    scenario: 'play',
    states: [{ name: 'toast', prepareCapture: createTapStep('record-button', 'record-button') }],
  },
];
