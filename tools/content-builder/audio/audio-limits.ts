export type ClipKind = 'voice' | 'sound';

export const TARGET_LOUDNESS_LUFS: Record<ClipKind, number> = { voice: -20, sound: -22 };
export const VOICE_LOUDNESS_TOLERANCE_LU = 1.5;
export const MAX_PEAK_DB = -3;
/** A clip whose peak is lower counts as silent. */
export const MIN_PEAK_DB = -30;
export const MAX_LEADING_SILENCE_SECONDS = 0.05;
export const MAX_SOUND_SECONDS = 3;
