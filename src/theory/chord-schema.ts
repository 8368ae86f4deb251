import * as v from 'valibot';
import { createIntegerSchema } from '../base/integer-schema';
import { CHORD_QUALITY_IDS } from './chord-qualities';
import { MAX_CHORD_OCTAVE, type ChordSpecification } from './chords';
import { DEGREES } from './scales';
import { tonalitySchema } from './tonality-schema';
import { MAX_INVERSION, VOICINGS } from './voicing';

/** Validates a chord that comes from storage or from the network. */
export const chordSpecificationSchema: v.GenericSchema<ChordSpecification> = v.object({
  ...tonalitySchema.entries,
  degree: v.picklist(DEGREES),
  quality: v.picklist(CHORD_QUALITY_IDS),
  octave: createIntegerSchema(0, MAX_CHORD_OCTAVE),
  inversion: createIntegerSchema(0, MAX_INVERSION),
  voicing: v.picklist(VOICINGS),
});
