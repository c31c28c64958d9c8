import type {
  Capture,
  CaptureOptions,
  CaptureResult,
  Microphone,
} from '../../src/services/microphone';

const POLL_INTERVAL_MS = 50;
const SILENCE_DB = -160;

export const browserMicrophone: Microphone = {
  async isAvailable() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices.some((device) => device.kind === 'audioinput');
  },
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'microphone' })).state === 'granted',
  requestPermission: () =>
    navigator.mediaDevices.getUserMedia({ audio: true }).then(
      (stream) => {
        closeStream(stream);
        return true;
      },
      () => false,
    ),
  startCapture,
};

async function startCapture({ maxDurationMs, onSample }: CaptureOptions): Promise<Capture> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream);
  const startedAt = Date.now();
  let isAborted = false;
  recorder.start();

  const pollTimer = setInterval(() => {
    const elapsedMs = Date.now() - startedAt;
    if (elapsedMs >= maxDurationMs) recorder.stop();
    else onSample({ elapsedMs, levelDb: measurePeakDb(analyser) });
  }, POLL_INTERVAL_MS);

  const result = new Promise<CaptureResult>((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      clearInterval(pollTimer);
      closeStream(stream);
      void audioContext.close();
      const durationMs = Date.now() - startedAt;
      if (isAborted) resolve({ status: 'interrupted' });
      else if (data.size === 0) resolve({ status: 'empty', durationMs });
      else resolve({ status: 'completed', uri: URL.createObjectURL(data), durationMs });
    };
  });

  return {
    result,
    stop: () => {
      recorder.stop();
    },
    abort: () => {
      isAborted = true;
      recorder.stop();
    },
  };
}

function measurePeakDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return Math.max(SILENCE_DB, 20 * Math.log10(peak));
}

function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
