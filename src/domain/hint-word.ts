export interface HintWordParts {
  before: string;
  match: string;
  after: string;
}

/** Splits `hintWord` around the first occurrence of `letter`. "á" matches A; "ñ" matches only Ñ. */
export function splitHintWord(hintWord: string, letter: string): HintWordParts {
  const unaccentedWord = hintWord
    .normalize('NFD')
    .replace(/[\u0301\u0308]/g, '')
    .normalize('NFC');
  const index = unaccentedWord.toUpperCase().indexOf(letter);
  if (index === -1) return { before: hintWord, match: '', after: '' };
  return {
    before: hintWord.slice(0, index),
    match: hintWord.charAt(index),
    after: hintWord.slice(index + 1),
  };
}
