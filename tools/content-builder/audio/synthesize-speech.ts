import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Language } from '../../../src/domain/language';
import { type Utterance, writeLabels } from './festival-labels';
import { decodeAudio } from './ffmpeg';
import { runHtsEngine } from './hts-engine';
import { applyPitchContour } from './pitch-contour';
import { listPhones } from './pronunciation';
import { applyFades, getDurationSeconds, type Samples, sliceSamples } from './samples';
import { VELAR_FRICATIVE } from './spanish-phonemes';
import type { TimedPhone } from './timed-phone';
import { replaceStopWithFricative } from './velar-fricative';
import { VOICES } from './voices';

const LEAD_SECONDS = 0.04;
const TAIL_SECONDS = 0.08;

/** Returns the timed phones that stand for a velar fricative in `utterance`. */
function findFricativeStops(utterance: Utterance, phones: TimedPhone[]): TimedPhone[] {
  if (typeof utterance === 'string') return [];
  const names = listPhones(utterance);
  if (names.length !== phones.length) {
    throw new Error(`Festival returned ${phones.length} phones for "${names.join(' ')}"`);
  }
  return phones.filter((_, index) => names[index] === VELAR_FRICATIVE);
}

/** Inserts the fricatives, and cuts off the pauses around the speech because they hum. */
function editSpeech(samples: Samples, phones: TimedPhone[], stops: TimedPhone[]): Samples {
  const firstPhone = phones.at(0);
  const lastPhone = phones.at(-1);
  if (!firstPhone || !lastPhone) throw new Error('Festival returned no phones');
  const speech = stops.reduceRight(replaceStopWithFricative, samples);
  const addedSeconds = getDurationSeconds(speech) - getDurationSeconds(samples);
  const range = {
    startSeconds: firstPhone.startSeconds - LEAD_SECONDS,
    endSeconds: lastPhone.endSeconds + addedSeconds + TAIL_SECONDS,
  };
  return applyFades(sliceSamples(speech, range), LEAD_SECONDS, TAIL_SECONDS);
}

export async function synthesizeSpeech(utterance: Utterance, language: Language): Promise<Samples> {
  const voice = VOICES[language];
  const directory = await mkdtemp(path.join(tmpdir(), 'lorito-voice-'));
  try {
    const labelPath = path.join(directory, 'context.lab');
    const wavePath = path.join(directory, 'speech.wav');
    await writeLabels(utterance, language, labelPath);
    const phones = await runHtsEngine(voice, labelPath, wavePath);
    if (voice.isMonotone) await applyPitchContour(wavePath, phones);
    const samples = await decodeAudio(wavePath, `aformat=flt,${voice.equalizer}`);
    return editSpeech(samples, phones, findFricativeStops(utterance, phones));
  } finally {
    await rm(directory, { recursive: true });
  }
}
