import { getElement } from '../base/get-element';

export interface ProgramFamily {
  name: string;
  /** Eight consecutive General MIDI programs. */
  programs: readonly number[];
}

const PROGRAMS_PER_FAMILY = 8;

/** Each family's name and its comma-separated program names, in General MIDI order. */
const PROGRAM_NAMES_BY_FAMILY = {
  Pianos:
    'Grand Piano, Bright Piano, Electric Grand, Honky-Tonk Piano, Electric Piano, Digital Piano, Harpsichord, Clavinet',
  'Mallets and bells':
    'Celesta, Glockenspiel, Music Box, Vibraphone, Marimba, Xylophone, Tubular Bells, Dulcimer',
  Organs:
    'Drawbar Organ, Jazz Organ, Rock Organ, Church Organ, Reed Organ, Accordion, Harmonica, Bandoneon',
  Guitars:
    'Nylon Guitar, Steel Guitar, Jazz Guitar, Electric Guitar, Muted Guitar, Overdrive Guitar, Distortion Guitar, Guitar Harmonics',
  Basses:
    'Acoustic Bass, Fingered Bass, Picked Bass, Fretless Bass, Slap Bass 1, Slap Bass 2, Synth Bass 1, Synth Bass 2',
  'Strings and timpani':
    'Violin, Viola, Cello, Double Bass, Tremolo Strings, Plucked Strings, Harp, Timpani',
  'Orchestra and choir':
    'Strings, Slow Strings, Synth Strings 1, Synth Strings 2, Choir, Voice Oohs, Synth Voice, Orchestra Hit',
  Brass:
    'Trumpet, Trombone, Tuba, Muted Trumpet, French Horn, Brass Section, Synth Brass 1, Synth Brass 2',
  Reeds: 'Soprano Sax, Alto Sax, Tenor Sax, Baritone Sax, Oboe, English Horn, Bassoon, Clarinet',
  'Flutes and pipes':
    'Piccolo, Flute, Recorder, Pan Flute, Blown Bottle, Shakuhachi, Whistle, Ocarina',
  'Synth leads':
    'Square Lead, Saw Lead, Calliope Lead, Chiff Lead, Charang Lead, Voice Lead, Fifths Lead, Bass and Lead',
  'Synth pads':
    'Fantasia Pad, Warm Pad, Polysynth Pad, Choir Pad, Bowed Glass Pad, Metal Pad, Halo Pad, Sweep Pad',
  'Synth effects': 'Ice Rain, Soundtrack, Crystal, Atmosphere, Brightness, Goblins, Echoes, Sci-Fi',
  'Around the world': 'Sitar, Banjo, Shamisen, Koto, Kalimba, Bagpipes, Fiddle, Shehnai',
  Percussion:
    'Tinkle Bell, Agogô, Steel Drums, Woodblock, Taiko Drum, Melodic Tom, Synth Drum, Reverse Cymbal',
  'Sound effects':
    'Fret Noise, Breath Noise, Seashore, Birdsong, Telephone, Helicopter, Applause, Gunshot',
};

const PROGRAM_NAMES = Object.values(PROGRAM_NAMES_BY_FAMILY).flatMap((names) => names.split(', '));

export const PROGRAM_FAMILIES: readonly ProgramFamily[] = Object.keys(PROGRAM_NAMES_BY_FAMILY).map(
  (name, familyIndex) => ({
    name,
    programs: Array.from(
      { length: PROGRAMS_PER_FAMILY },
      (_, index) => familyIndex * PROGRAMS_PER_FAMILY + index,
    ),
  }),
);

/** Returns the name shown to users for `program`, 0..127. */
export function getProgramName(program: number): string {
  return getElement(PROGRAM_NAMES, program);
}

export function getProgramFamily(program: number): ProgramFamily {
  return getElement(PROGRAM_FAMILIES, Math.floor(program / PROGRAMS_PER_FAMILY));
}
