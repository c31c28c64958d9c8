import type { Language } from '../../../src/domain/language';
import { parseCmuPhonemes } from './english-phonemes';
import type { Utterance } from './festival-labels';
import { decodeAudio } from './ffmpeg';
import { getLetterName } from './letter-names';
import { joinSamples, type Samples } from './samples';
import { transcribeSpanish } from './spanish-phonemes';
import { synthesizeSpeech } from './synthesize-speech';
import { trimSilence, writeClip } from './write-clip';

const PAUSE_SECONDS = 0.35;

export interface SpokenPart {
  text: string;
  /** CMU phonemes in English, a respelling in Spanish. */
  pronunciation?: string | undefined;
  /** Whether to say the name of the letter in `text`. */
  isLetter?: boolean;
}

export interface VoiceClipRequest {
  language: Language;
  /** Each part is synthesized by itself, and a pause separates them. */
  parts: SpokenPart[];
}

export function resolveUtterance(part: SpokenPart, language: Language): Utterance {
  const override =
    part.pronunciation ?? (part.isLetter ? getLetterName(part.text, language) : undefined);
  if (language === 'es') return transcribeSpanish(override ?? part.text);
  return override === undefined ? part.text : parseCmuPhonemes(override);
}

export async function buildVoiceClip(request: VoiceClipRequest, outputPath: string): Promise<void> {
  const { language, parts } = request;
  const segments: Samples[] = [];
  for (const part of parts) {
    segments.push(trimSilence(await synthesizeSpeech(resolveUtterance(part, language), language)));
  }
  await writeClip(joinSamples(segments, PAUSE_SECONDS), 'voice', outputPath);
}

/** Trims, levels and encodes the studio recording at `sourcePath`. */
export async function buildRecordedVoiceClip(
  sourcePath: string,
  outputPath: string,
): Promise<void> {
  await writeClip(await decodeAudio(sourcePath), 'voice', outputPath);
}
