import { MAX_SOUND_SECONDS } from './audio-limits';
import { decodeAudio } from './ffmpeg';
import { applyFades, getDurationSeconds, joinSamples, type Samples, sliceSamples } from './samples';
import type { RecordedSound, SoundEntry, SoundSource } from './sound-entry';
import { synthesizeSound } from './sound-recipes';
import { trimSilence, writeClip } from './write-clip';

/** Removes DC offset and rumble, which a phone cannot play but which use up headroom. */
const SOURCE_FILTER = 'aformat=flt,highpass=f=70';
const FADE_IN_SECONDS = 0.015;
/** The share of an excerpt that fades out, so that a cut in a continuous sound is not abrupt. */
const FADE_OUT_RATIO = 0.12;

/** Applies the `trim` and `repeat` of `sound` to its decoded source. */
export function editRecording(source: Samples, sound: RecordedSound): Samples {
  const { trim, repeat = { count: 1, gapSeconds: 0 } } = sound;
  let excerpt = source;
  if (trim) {
    const sourceSeconds = getDurationSeconds(source);
    if (trim.endSeconds > sourceSeconds) {
      throw new Error(
        `trim.endSeconds ${trim.endSeconds} exceeds the source duration ${sourceSeconds.toFixed(2)} s`,
      );
    }
    const fadeOutSeconds = (trim.endSeconds - trim.startSeconds) * FADE_OUT_RATIO;
    excerpt = applyFades(sliceSamples(source, trim), FADE_IN_SECONDS, fadeOutSeconds);
  }
  const repetitions = new Array<Samples>(repeat.count).fill(trimSilence(excerpt));
  const samples = joinSamples(repetitions, repeat.gapSeconds);
  const durationSeconds = getDurationSeconds(samples);
  if (durationSeconds > MAX_SOUND_SECONDS) {
    throw new Error(
      `duration ${durationSeconds.toFixed(2)} s exceeds ${MAX_SOUND_SECONDS} s: set a shorter trim`,
    );
  }
  return samples;
}

/** Builds `entry`. `resolveSource` returns the local file of a recorded sound's source. */
export async function buildSound(
  entry: SoundEntry,
  outputPath: string,
  resolveSource: (source: SoundSource) => Promise<string>,
): Promise<void> {
  const samples =
    'recipe' in entry
      ? synthesizeSound(entry.recipe)
      : editRecording(await decodeAudio(await resolveSource(entry.source), SOURCE_FILTER), entry);
  await writeClip(samples, 'sound', outputPath);
}
