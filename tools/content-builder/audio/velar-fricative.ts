import {
  applyFades,
  applyGain,
  createNoiseGenerator,
  joinSamples,
  measurePeakDb,
  SAMPLE_RATE,
  type Samples,
  sliceSamples,
  type TimeRange,
  toSampleCount,
} from './samples';

const FRICATIVE_SECONDS = 0.13;
const FRICATIVE_FADE_SECONDS = 0.025;
const SPEECH_FADE_SECONDS = 0.008;
const BURST_SECONDS = 0.02;
const BAND_HZ = { low: 750, high: 3800 };
const KERNEL_RADIUS = 128;
const RMS_BELOW_SPEECH_PEAK_DB = 19;

/** Returns the samples of the convolution for which `kernel` lies wholly inside `signal`. */
function convolve(signal: Samples, kernel: Samples): Samples {
  return Float32Array.from({ length: signal.length - kernel.length + 1 }, (_, index) => {
    let sum = 0;
    for (let offset = 0; offset < kernel.length; offset++) {
      sum += (kernel[offset] ?? 0) * (signal[index + offset] ?? 0);
    }
    return sum;
  });
}

function applyHannWindow(samples: Samples): Samples {
  return samples.map((sample, index) => sample * Math.sin((Math.PI * index) / samples.length) ** 2);
}

/** Returns a windowed-sinc band-pass kernel for `BAND_HZ`. */
function createBandPassKernel(): Samples {
  const lowRadians = (2 * Math.PI * BAND_HZ.low) / SAMPLE_RATE;
  const highRadians = (2 * Math.PI * BAND_HZ.high) / SAMPLE_RATE;
  const kernel = Float32Array.from({ length: 2 * KERNEL_RADIUS }, (_, index) => {
    const offset = index - KERNEL_RADIUS + 0.5;
    return (Math.sin(highRadians * offset) - Math.sin(lowRadians * offset)) / offset;
  });
  return applyHannWindow(kernel);
}

function measureRmsDb(samples: Samples): number {
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/** Returns band-passed noise with the spectrum of `burst`, which depends on the adjacent vowel. */
function createFricative(burst: Samples, rmsDb: number): Samples {
  const bandPassKernel = createBandPassKernel();
  const length = toSampleCount(FRICATIVE_SECONDS) + burst.length + bandPassKernel.length - 2;
  const whiteNoise = Float32Array.from({ length }, createNoiseGenerator());
  const noise = convolve(convolve(whiteNoise, applyHannWindow(burst)), bandPassKernel);
  const leveledNoise = applyGain(noise, rmsDb - measureRmsDb(noise));
  return applyFades(leveledNoise, FRICATIVE_FADE_SECONDS, FRICATIVE_FADE_SECONDS);
}

/** Replaces the k at `stop` with the Spanish j. Samples before `stop` keep their index. */
export function replaceStopWithFricative(speech: Samples, stop: TimeRange): Samples {
  const { startSeconds, endSeconds } = stop;
  const burst = sliceSamples(speech, { startSeconds: endSeconds - BURST_SECONDS, endSeconds });
  const before = speech.slice(0, toSampleCount(startSeconds));
  const after = speech.slice(toSampleCount(endSeconds));
  return joinSamples([
    applyFades(before, 0, SPEECH_FADE_SECONDS),
    createFricative(burst, measurePeakDb(speech) - RMS_BELOW_SPEECH_PEAK_DB),
    applyFades(after, SPEECH_FADE_SECONDS, 0),
  ]);
}
