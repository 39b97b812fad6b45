import { countGraphemes } from 'unicode-segmenter/grapheme';

export const NOTE_MAX_CHARACTERS = 1000;

/** Counts characters as a reader does, so an emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function getNoteError(note: string): string | null {
  const excessCount = countCharacters(note) - NOTE_MAX_CHARACTERS;
  return excessCount > 0
    ? `A note can be 1,000 characters at most. Shorten this one by ${excessCount}.`
    : null;
}
