import { CONNECTION_SCENARIOS, SCENARIOS } from '../../dev/scenarios/all-scenarios';
import { createTapStep, type Flow, type Step } from './flow';

/** Their Play screens are captured with the steps that lead on from them. */
const PLAY_SCENARIO_NAMES = ['play', 'first-launch', 'keyboard'];

function createScenarioFlows(scenario: string): Flow[] {
  const flow = { scenario, states: [{ name: scenario, maxPageCount: 4 }] };
  const longNamesFlow = {
    scenario,
    hasLongNames: true,
    states: [{ name: `${scenario}-long-names`, maxPageCount: 4 }],
  };
  return scenario in CONNECTION_SCENARIOS ? [flow, longNamesFlow] : [flow];
}

function createMenuItemStep(name: string): Step {
  return ({ page }) => page.getByRole('menuitem', { name }).tap();
}

export const SHEET_FLOWS: Flow[] = [
  {
    scenario: 'play',
    states: [
      { name: 'setup', runSteps: createTapStep('setup-button'), maxPageCount: 12 },
      { name: 'sounds', runSteps: createTapStep('instrument-button'), maxPageCount: 3 },
      {
        name: 'sounds-search',
        runSteps: ({ page }) => page.getByTestId('sound-search').fill('gu'),
      },
      { name: 'sounds-none', runSteps: ({ page }) => page.getByTestId('sound-search').fill('zzz') },
    ],
  },
  {
    scenario: 'play',
    states: [
      {
        name: 'settings',
        runSteps: createTapStep('setup-button', 'setup-settings-button'),
        maxPageCount: 4,
      },
      { name: 'about', runSteps: createTapStep('about-button'), maxPageCount: 3 },
      { name: 'licenses-text', runSteps: createTapStep('back-button', 'licenses-button') },
      { name: 'licenses-collapsed', runSteps: createTapStep('license-row') },
      { name: 'monitor-empty', runSteps: createTapStep('back-button', 'midi-monitor-button') },
      { name: 'monitor-notes', runSteps: createTapStep('strip-cell-2', 'chord-pad-1') },
    ],
  },
  {
    scenario: 'keyboard',
    states: [
      { name: 'keyboard-help-menu', runSteps: createTapStep('help-button') },
      { name: 'keyboard-shortcuts', runSteps: createTapStep('help-shortcuts'), maxPageCount: 3 },
    ],
  },
  {
    scenario: 'recordings-many',
    states: [
      { name: 'recording-menu', runSteps: createTapStep('recording-menu-button') },
      { name: 'recording-rename', runSteps: createMenuItemStep('Rename') },
      {
        name: 'recording-delete',
        async runSteps(driver) {
          await driver.page.getByRole('button', { name: 'Cancel' }).tap();
          await driver.tapViews('recording-menu-button');
          await createMenuItemStep('Delete')(driver);
        },
      },
      {
        name: 'recording-player',
        maxPageCount: 2,
        async runSteps({ page, tapViews }) {
          await page.getByRole('button', { name: 'Cancel' }).tap();
          await page.getByRole('button', { name: /^Play The chorus/ }).tap();
          await tapViews('loop-button');
        },
      },
      { name: 'recording-play-along', runSteps: createTapStep('play-along-button') },
    ],
  },
  ...Object.keys(SCENARIOS)
    .filter((scenario) => !PLAY_SCENARIO_NAMES.includes(scenario))
    .flatMap(createScenarioFlows),
];
