import { hyphenateSync } from 'hyphen/de';
import type { ScaledSize } from 'react-native';

// Below `scaledWidth`, a word of `minWordLength` letters can outgrow a row's title.
const THRESHOLDS = [
  { scaledWidth: 290, minWordLength: 11 },
  { scaledWidth: 360, minWordLength: 15 },
];

/** Inserts soft hyphens into long words. A hyphen in an e-mail address would be read as part of it. */
export function hyphenateGerman(
  text: string,
  { width, fontScale }: ScaledSize,
): string {
  const threshold = THRESHOLDS.find(
    ({ scaledWidth }) => width / fontScale < scaledWidth,
  );
  if (!threshold) {
    return text;
  }
  const { minWordLength } = threshold;
  return text.replace(/\S+/g, word =>
    word.includes('@') ? word : hyphenateSync(word, { minWordLength }),
  );
}
