export const RECORDINGS_DIRECTORY = 'recordings';
export const MIN_RECORDING_MS = 300;
export const MAX_RECORDING_MS = 5000;
export const METER_BAR_COUNT = 32;

/** A recording whose level never exceeds this is reported as silent. */
const SILENCE_THRESHOLD_DB = -45;
const METER_FLOOR_DB = -60;

export interface VoiceRecording {
  cardId: string;
  /** Relative to the document directory, which iOS moves on an update. */
  fileUri: string;
  /** 0 when the entry was rebuilt from a file whose duration could not be read. */
  durationMs: number;
  /** ISO 8601. */
  createdAt: string;
}

/** An unsaved recording in a temporary file. */
export interface DraftRecording {
  uri: string;
  durationMs: number;
  isSilent: boolean;
}

export interface MeterSample {
  elapsedMs: number;
  levelDb: number;
}

export function getRecordingPath(cardId: string): string {
  return `${RECORDINGS_DIRECTORY}/${cardId}.m4a`;
}

/** Returns the path of a recording that was set aside because it could not be decoded. */
export function getCorruptRecordingPath(cardId: string): string {
  return `${getRecordingPath(cardId)}.corrupt`;
}

export function isSilent(samples: readonly MeterSample[]): boolean {
  return samples.every((sample) => sample.levelDb <= SILENCE_THRESHOLD_DB);
}

/** Returns the peak level, from 0 to 1, of each meter bar that the samples have reached. */
export function calculateMeterLevels(samples: readonly MeterSample[]): number[] {
  const levels: number[] = [];
  for (const { elapsedMs, levelDb } of samples) {
    const elapsedBarCount = Math.floor((elapsedMs / MAX_RECORDING_MS) * METER_BAR_COUNT);
    const barIndex = Math.min(elapsedBarCount, METER_BAR_COUNT - 1);
    const level = Math.min(1 - levelDb / METER_FLOOR_DB, 1);
    levels[barIndex] = Math.max(levels[barIndex] ?? 0, level);
  }
  // A late sample leaves holes in the array.
  return Array.from(levels, (level: number | undefined) => level ?? 0);
}
