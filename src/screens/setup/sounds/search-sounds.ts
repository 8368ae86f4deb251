import { getProgramName, PROGRAM_FAMILIES, type ProgramFamily } from '../../../midi/general-midi';

/** Lower case, without accents, spaces or punctuation. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\p{S}]/gu, '');
}

/** Returns the families, reduced to the programs whose name or family holds each word of `query`. */
export function searchSounds(query: string): ProgramFamily[] {
  const words = query.split(/\s+/).map(normalizeText);
  return PROGRAM_FAMILIES.map((family) => ({
    name: family.name,
    programs: family.programs.filter((program) => {
      const names = [getProgramName(program), family.name].map(normalizeText);
      return words.every((word) => names.some((name) => name.includes(word)));
    }),
  })).filter((family) => family.programs.length > 0);
}
