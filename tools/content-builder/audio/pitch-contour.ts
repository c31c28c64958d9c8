import { writeFile } from 'node:fs/promises';

import { runProgram } from '../run-program';
import { isVowel, type TimedPhone } from './timed-phone';

const BASE_HZ = 190;
const RISE_SEMITONES = 4;
const FALL_SEMITONES = 7;
const RISE_LEAD_SECONDS = 0.06;
/** Where the peak lies in the stressed vowel, from 0 (start) to 1 (end). */
const PEAK_POSITION = 0.4;
const SONORANT_CONSONANTS = new Set(['l', 'm', 'n', 'ng', 'r']);

interface PitchPoint {
  seconds: number;
  frequencyHz: number;
}

function createPoint(seconds: number, semitones: number): PitchPoint {
  return { seconds, frequencyHz: BASE_HZ * 2 ** (semitones / 12) };
}

/** Returns a rise into the first stressed vowel, then a fall to the end of the last sonorant. */
export function planPitchContour(phones: TimedPhone[]): PitchPoint[] {
  const vowels = phones.filter(isVowel);
  const peakVowel = vowels.find((vowel) => vowel.isStressed) ?? vowels[0];
  const lastSonorant = phones.findLast(
    (phone) => isVowel(phone) || SONORANT_CONSONANTS.has(phone.name),
  );
  if (!peakVowel || !lastSonorant) {
    throw new Error(`Phones "${phones.map((phone) => phone.name).join(' ')}" have no vowel`);
  }
  const { startSeconds, endSeconds } = peakVowel;
  return [
    createPoint(startSeconds - RISE_LEAD_SECONDS, 0),
    createPoint(startSeconds + PEAK_POSITION * (endSeconds - startSeconds), RISE_SEMITONES),
    createPoint(lastSonorant.endSeconds, RISE_SEMITONES - FALL_SEMITONES),
  ];
}

/** Replaces the pitch of the file at `wavePath` with the planned contour, by Praat's PSOLA. */
export async function applyPitchContour(wavePath: string, phones: TimedPhone[]): Promise<void> {
  const scriptPath = `${wavePath}.praat`;
  const script = [
    // Overlap-add picks random periods in voiceless parts, so a seed keeps the output reproducible.
    'random_initializeWithSeedUnsafelyButPredictably (1)',
    `Read from file: "${wavePath}"`,
    'duration = Get total duration',
    'manipulation = To Manipulation: 0.01, 100, 400',
    'Create PitchTier: "contour", 0, duration',
    ...planPitchContour(phones).map((point) => `Add point: ${point.seconds}, ${point.frequencyHz}`),
    'plusObject: manipulation',
    'Replace pitch tier',
    'selectObject: manipulation',
    'Get resynthesis (overlap-add)',
    `Save as WAV file: "${wavePath}"`,
  ];
  await writeFile(scriptPath, script.join('\n'));
  await runProgram('praat_nogui', ['--no-pref-files', '--run', scriptPath]);
}
