import type { FixedDeckId } from './deck';

/** A bundled, read-only card. Each numeric asset field is a Metro asset id. */
export interface Card {
  /** Permanent: recordings, photo overrides and hidden cards are stored under it. */
  id: string;
  deckId: FixedDeckId;
  imageAsset: number;
  wordEn: string;
  wordEs: string;
  audioEn: number;
  audioEs: number;
  sfxAsset: number | null;
  sfxKind: 'animal' | 'effect' | null;
  letter: string | null;
  hintImageEn: number | null;
  hintImageEs: number | null;
  /** Null on a letter card that the English alphabet lacks. */
  hintWordEn: string | null;
  hintWordEs: string | null;
  value: number | null;
}
