import type { TimeRange } from './samples';

const LABEL_TICKS_PER_SECOND = 1e7;
const LABEL = /^(\d+) (\d+) ([^-]+-([^+]+)\+.*?\/B:(\w).*)$/gm;

export interface TimedPhone extends TimeRange {
  name: string;
  isStressed: boolean;
  /** The HTS context label. */
  context: string;
}

export interface MinVowelSeconds {
  stressed: number;
  unstressed: number;
  /** For the only vowel of an utterance, such as a letter's name. */
  monosyllabic: number;
}

export function isVowel(phone: TimedPhone): boolean {
  return /^[aeiou]/.test(phone.name);
}

export function isPause(phone: TimedPhone): boolean {
  return phone.name === 'pau';
}

/** Parses HTS labels: one `start end context` line for each phone. */
export function parseTimedPhones(labels: string): TimedPhone[] {
  return [...labels.matchAll(LABEL)].map(([, start, end, context = '', name = '', stress]) => ({
    name,
    isStressed: stress === '1',
    context,
    startSeconds: Number(start) / LABEL_TICKS_PER_SECOND,
    endSeconds: Number(end) / LABEL_TICKS_PER_SECOND,
  }));
}

export function formatTimedPhones(phones: TimedPhone[]): string {
  const toTicks = (seconds: number): number => Math.round(seconds * LABEL_TICKS_PER_SECOND);
  return phones
    .map(
      (phone) => `${toTicks(phone.startSeconds)} ${toTicks(phone.endSeconds)} ${phone.context}\n`,
    )
    .join('');
}

/** Lengthens each vowel that is shorter than `minimum`, and delays the phones after it. */
export function lengthenVowels(phones: TimedPhone[], minimum: MinVowelSeconds): TimedPhone[] {
  const isMonosyllabic = phones.filter(isVowel).length === 1;
  let endSeconds = 0;
  return phones.map((phone) => {
    const stress = phone.isStressed ? 'stressed' : 'unstressed';
    const minVowelSeconds = minimum[isMonosyllabic ? 'monosyllabic' : stress];
    const durationSeconds = phone.endSeconds - phone.startSeconds;
    const startSeconds = endSeconds;
    endSeconds += isVowel(phone) ? Math.max(durationSeconds, minVowelSeconds) : durationSeconds;
    return { ...phone, startSeconds, endSeconds };
  });
}
