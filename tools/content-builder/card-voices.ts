import { LANGUAGES } from '../../src/domain/language';
import { getVoicePath } from './asset-paths';
import type { VoiceClipRequest } from './audio/build-voice-clip';
import type { CardEntry } from './load-deck';

export interface CardVoice extends VoiceClipRequest {
  /** Relative to the project root. */
  outputPath: string;
}

/** Lists what a card says in each language. A letter without an English hint has no English clip. */
export function listCardVoices(card: CardEntry): CardVoice[] {
  return LANGUAGES.flatMap((language) => {
    const outputPath = getVoicePath(card.id, language);
    const word = {
      text: language === 'en' ? card.wordEn : card.wordEs,
      pronunciation: card.pronunciation?.[language],
    };
    if (!('hint' in card)) return [{ language, outputPath, parts: [word] }];

    const hint = card.hint[language];
    if (!hint) return [];
    const hintWord = { text: hint.word, pronunciation: card.hintPronunciation?.[language] };
    return [{ language, outputPath, parts: [{ ...word, isLetter: true }, hintWord] }];
  });
}
