import {
  type ClipKind,
  MAX_LEADING_SILENCE_SECONDS,
  MAX_PEAK_DB,
  MAX_SOUND_SECONDS,
  MIN_PEAK_DB,
  TARGET_LOUDNESS_LUFS,
  VOICE_LOUDNESS_TOLERANCE_LU,
} from './audio-limits';
import { decodeAudioWithLoudness } from './ffmpeg';
import { findAudibleRange, getDurationSeconds, measurePeakDb, type Samples } from './samples';

interface DecodedClip {
  samples: Samples;
  loudnessLufs: number;
}

/** Returns one message for each limit that `clip` violates. */
export function findClipProblems(clip: DecodedClip, kind: ClipKind): string[] {
  const peakDb = measurePeakDb(clip.samples);
  if (peakDb < MIN_PEAK_DB) {
    return [`is silent: peak ${peakDb.toFixed(1)} dBFS is below ${MIN_PEAK_DB} dBFS`];
  }
  const problems: string[] = [];
  if (peakDb > MAX_PEAK_DB) {
    problems.push(`peak ${peakDb.toFixed(1)} dBFS exceeds ${MAX_PEAK_DB} dBFS`);
  }
  const { startSeconds } = findAudibleRange(clip.samples);
  if (startSeconds > MAX_LEADING_SILENCE_SECONDS) {
    problems.push(
      `leading silence ${startSeconds.toFixed(3)} s exceeds ${MAX_LEADING_SILENCE_SECONDS} s`,
    );
  }
  const deviationLu = Math.abs(clip.loudnessLufs - TARGET_LOUDNESS_LUFS.voice);
  if (kind === 'voice' && deviationLu > VOICE_LOUDNESS_TOLERANCE_LU) {
    problems.push(
      `loudness ${clip.loudnessLufs} LUFS is outside ${TARGET_LOUDNESS_LUFS.voice} ±${VOICE_LOUDNESS_TOLERANCE_LU} LU`,
    );
  }
  const durationSeconds = getDurationSeconds(clip.samples);
  if (kind === 'sound' && durationSeconds > MAX_SOUND_SECONDS) {
    problems.push(`duration ${durationSeconds.toFixed(2)} s exceeds ${MAX_SOUND_SECONDS} s`);
  }
  return problems;
}

/** Returns the problems of the built clip at `filePath`, or an empty array. Needs only ffmpeg. */
export function checkAudioFile(filePath: string, kind: ClipKind): Promise<string[]> {
  return decodeAudioWithLoudness(filePath).then(
    (clip) => findClipProblems(clip, kind),
    (error: unknown) => [`does not decode: ${String(error)}`],
  );
}
