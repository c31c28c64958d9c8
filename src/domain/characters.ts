/** One displayed character: a flag, or a code point with its marks, modifiers and joined emoji. */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gu;

/** Hermes has no `Intl.Segmenter`. */
export function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}
