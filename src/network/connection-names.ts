import { getElement } from '../base/get-element';
import type { RandomSource } from '../base/random';
import type { SettingsStore } from '../settings/settings-store';

/** The first word of a generated name, in the order of the scale degrees' colours. */
export const NAME_COLORS = ['Red', 'Orange', 'Yellow', 'Green', 'Blue', 'Violet', 'Pink'];

const NAME_ANIMALS = (
  'Badger Bear Beaver Bee Camel Cat Cheetah Crane Deer Dolphin Dove Dragon Eagle Falcon Finch ' +
  'Fox Frog Gecko Heron Koala Lark Lemur Lion Llama Lynx Moose Octopus Otter Owl Panda Parrot ' +
  'Penguin Puffin Rabbit Robin Seal Swan Tiger Toucan Turtle Walrus Whale Wolf Wren Zebra'
).split(' ');

function pickWord(words: string[], random: RandomSource): string {
  return getElement(words, Math.floor(random() * words.length));
}

/** Fills in `deviceName` and `jamSessionName` where empty. iOS names every device "iPhone". */
export function generateMissingNames(settings: SettingsStore, random: RandomSource): void {
  const current = settings.getSettings();
  if (current.deviceName && current.jamSessionName) return;
  const generatedName = `${pickWord(NAME_COLORS, random)} ${pickWord(NAME_ANIMALS, random)}`;
  settings.updateSettings({
    deviceName: current.deviceName || generatedName,
    jamSessionName: current.jamSessionName || `${generatedName}’s jam`,
  });
}
