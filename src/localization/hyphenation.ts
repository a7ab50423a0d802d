import { hyphenateSync } from 'hyphen/de';

const MIN_WORD_LENGTH = 11;

/** Inserts soft hyphens into long words. A hyphen in an e-mail address would be read as part of it. */
export function hyphenateGerman(text: string): string {
  return text.replace(/\S+/g, word =>
    word.includes('@')
      ? word
      : hyphenateSync(word, { minWordLength: MIN_WORD_LENGTH }),
  );
}
