// Four integer digits, so that 1000 is refused instead of being saved as 100.
const INPUT_PATTERN = /^\d{1,4}(\.\d?)?$/;

/** Appends a digit or "." to `text`; a key that exceeds the format is ignored. */
export function appendGlucoseKey(text: string, key: string): string {
  const nextText = `${text || '0'}${key}`.replace(/^0(?=\d)/, '');
  return INPUT_PATTERN.test(nextText) ? nextText : text;
}
