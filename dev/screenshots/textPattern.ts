/** Returns the source of a pattern for `text`, in which each `{{placeholder}}` matches anything. */
export function createPatternSource(text: string): string {
  return (
    text
      .split(/\{\{.*?\}\}/)
      .map(part => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'))
      .join('.*')
      // Large German text has soft hyphens between syllables.
      .replace(/\p{L}(?=\p{L})/gu, '$&\u00AD?')
      .replace(/\s+/g, '\\s+')
  );
}
