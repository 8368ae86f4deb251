import * as v from 'valibot';
import { createIntegerSchema } from '../base/integer-schema';
import { SCALE_IDS } from './scales';

export const tonalitySchema = v.object({
  key: createIntegerSchema(0, 11),
  scale: v.picklist(SCALE_IDS),
});
