import { deckColors } from '../../src/theme/deck-colors';
import { getCoverPath, getPhotoPath, getSoundPath } from './asset-paths';
import { buildSound } from './audio/build-sound';
import { buildRecordedVoiceClip, buildVoiceClip } from './audio/build-voice-clip';
import type { SoundEntry } from './audio/sound-entry';
import {
  buildPhoto,
  hashPhotoRequest,
  type PhotoMeasurements,
  type PhotoRequest,
} from './build-photo';
import { type CardVoice, listCardVoices } from './card-voices';
import { describeCardField } from './error-message';
import { fingerprintCode } from './fingerprint-code';
import { computeHash } from './hash';
import type { Content } from './load-content';
import type { CardEntry } from './load-deck';
import { fingerprintSource } from './sources/fingerprint-source';
import { resolveSource } from './sources/resolve-source';

const AUDIO_CODE_FINGERPRINT = fingerprintCode('audio');

/** One media file that the content calls for. */
export interface Output {
  kind: 'photo' | 'sound' | 'voice';
  /** Relative to the project root. */
  path: string;
  /** Names the card and field, the cover or the sound in error messages. */
  label: string;
  hashInputs: () => string;
  /** Writes the file to the absolute `outputPath`. */
  build: (outputPath: string) => Promise<PhotoMeasurements | undefined>;
}

function planPhoto(path: string, label: string, request: PhotoRequest): Output {
  return {
    kind: 'photo',
    path,
    label,
    hashInputs: () => hashPhotoRequest(request),
    build: (outputPath) => buildPhoto(request, outputPath),
  };
}

function planSound(soundId: string, entry: SoundEntry): Output {
  return {
    kind: 'sound',
    path: getSoundPath(soundId),
    label: `Sound "${soundId}"`,
    hashInputs: () => {
      const source = 'source' in entry ? fingerprintSource(entry.source) : undefined;
      return computeHash([AUDIO_CODE_FINGERPRINT, { ...entry, source }]);
    },
    build: (outputPath) => buildSound(entry, outputPath, resolveSource).then(() => undefined),
  };
}

function planVoice(card: CardEntry, { outputPath: path, ...request }: CardVoice): Output {
  const { language } = request;
  const recordingPath = card.recording?.[language];
  if (recordingPath !== undefined) {
    const source = { path: recordingPath };
    return {
      kind: 'voice',
      path,
      label: describeCardField(card.id, `recording.${language}`),
      hashInputs: () => computeHash([AUDIO_CODE_FINGERPRINT, fingerprintSource(source)]),
      build: async (outputPath) => {
        await buildRecordedVoiceClip(await resolveSource(source), outputPath);
        return undefined;
      },
    };
  }
  const wordField = language === 'en' ? 'wordEn' : 'wordEs';
  const field = card.pronunciation?.[language] ? `pronunciation.${language}` : wordField;
  return {
    kind: 'voice',
    path,
    label: describeCardField(card.id, field),
    hashInputs: () => computeHash([AUDIO_CODE_FINGERPRINT, request]),
    build: (outputPath) => buildVoiceClip(request, outputPath).then(() => undefined),
  };
}

export function planOutputs({ cards, cardPhotos, covers, sounds }: Content): Output[] {
  return [
    ...cardPhotos.map(({ card, photo, field, language }) =>
      planPhoto(getPhotoPath(card.id, language), describeCardField(card.id, field), {
        photo,
        tint: deckColors[card.deckId].tint,
        usage: 'card',
      }),
    ),
    ...covers.map(({ deck, photo }) =>
      planPhoto(getCoverPath(deck.id), `Cover "${deck.id}"`, {
        photo,
        tint: deckColors[deck.id].tint,
        usage: 'cover',
      }),
    ),
    ...[...sounds].map(([soundId, entry]) => planSound(soundId, entry)),
    ...cards.flatMap((card) => listCardVoices(card).map((voice) => planVoice(card, voice))),
  ];
}
