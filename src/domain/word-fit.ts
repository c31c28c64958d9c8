import { splitCharacters } from './characters';

/** Upper bounds of the advance widths in Fredoka SemiBold, in em. The first match applies. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/^[ iíjlI.,:;!¡'’]$/, 0.31],
  [/^[frt]$/, 0.45],
  [/^[mw]$/, 0.86],
  [/^[a-zà-ÿ0-9]$/, 0.6],
  [/^[MW]$/, 1.02],
  [/^[ -þ“”]$/, 0.82],
];

/** The width of an emoji, or of a glyph from a fallback font. */
const FALLBACK_WIDTH = 1.35;

/** A phrase stays on one line unless a second line enlarges it by more than this factor. */
const WRAP_GAIN_THRESHOLD = 1.2;

export const WORD_LINE_HEIGHT = 1.25;

interface WordBox {
  width: number;
  height: number;
  maxFontSize: number;
}

/** Returns the largest font size at which `text` fits `box` with line breaks only at spaces. */
export function calculateWordFontSize(text: string, box: WordBox): number {
  const calculateFontSize = (lines: readonly string[]): number =>
    Math.floor(
      Math.min(
        box.maxFontSize,
        box.height / (lines.length * WORD_LINE_HEIGHT),
        box.width / Math.max(...lines.map(estimateWidthEm)),
      ),
    );

  const words = text.split(' ');
  const oneLineSize = calculateFontSize([text]);
  const twoLineSize = Math.max(
    ...words.map((_, index) =>
      calculateFontSize([words.slice(0, index).join(' '), words.slice(index).join(' ')]),
    ),
  );
  return twoLineSize > oneLineSize * WRAP_GAIN_THRESHOLD ? twoLineSize : oneLineSize;
}

function estimateWidthEm(text: string): number {
  return splitCharacters(text).reduce((width, character) => {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return width + (match?.[1] ?? FALLBACK_WIDTH);
  }, 0);
}
