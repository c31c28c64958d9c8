import { Platform } from 'react-native';
import type { AudioSource } from '../../services/audio-output';
import { expoAudioOutput } from './expo-audio-output';
import { CLIP_DURATION_MS, CORRUPT_SOURCE } from '../../../test/fakes/expo-audio/fake-audio-player';
import {
  endCall,
  players,
  resetFakeExpoAudio,
  startCall,
} from '../../../test/fakes/expo-audio/fake-expo-audio';
import { nativeAudio } from '../../../test/fakes/expo-audio/native-audio-state';

jest.mock(
  'expo-audio',
  () => jest.requireActual('../../../test/fakes/expo-audio/fake-expo-audio').fakeExpoAudio,
);

const DOG = 1;
const CAT = 2;
const SETTLE_MS = 50;

async function loadPlayer(source: AudioSource = DOG) {
  const player = expoAudioOutput.createPlayer(source);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  return player;
}

/** Plays a loaded clip and lets `elapsedMs` pass. */
async function playFor(elapsedMs: number) {
  const player = await loadPlayer();
  const onEnd = jest.fn();
  player.play(onEnd);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return { player, onEnd };
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetFakeExpoAudio();
  await expoAudioOutput.configure();
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('audio mode', () => {
  it('plays with the ringer silent', () => {
    expect(nativeAudio.mode.playsInSilentMode).toBe(true);
  });

  it('keeps the session active through the gap after a clip', async () => {
    await playFor(CLIP_DURATION_MS + 300);
    expect(nativeAudio.isSessionActive).toBe(true);
  });
});

describe('playback', () => {
  it('starts a loaded clip synchronously', async () => {
    const player = await loadPlayer();
    player.play(jest.fn());
    expect(nativeAudio.playbackStarts).toEqual([{ source: DOG, positionMs: 0 }]);
  });

  it('reports the end of a clip once', async () => {
    const { onEnd } = await playFor(CLIP_DURATION_MS + SETTLE_MS);
    expect(onEnd.mock.calls).toEqual([['finished']]);
  });

  it('does not restart a finished clip when it rewinds', async () => {
    await playFor(3 * CLIP_DURATION_MS);
    expect(nativeAudio.playbackStarts).toHaveLength(1);
  });

  it('replays a finished clip from the start without waiting for a seek', async () => {
    const { player } = await playFor(CLIP_DURATION_MS + SETTLE_MS);
    player.play(jest.fn());
    expect(nativeAudio.playbackStarts[1]).toEqual({ source: DOG, positionMs: 0 });
  });

  it('restarts a playing clip from the start', async () => {
    const { player } = await playFor(400);
    player.play(jest.fn());
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(nativeAudio.playbackStarts.map((start) => start.positionMs)).toEqual([0, 0]);
  });

  it('does not report a stopped clip', async () => {
    const { player, onEnd } = await playFor(400);
    player.stop();
    await jest.advanceTimersByTimeAsync(CLIP_DURATION_MS);
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('does not start a clip that is stopped during its rewind', async () => {
    const { player } = await playFor(400);
    player.play(jest.fn());
    player.stop();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(nativeAudio.playbackStarts).toHaveLength(1);
  });

  it('ignores a late finish event of the previous playback', async () => {
    const { player } = await playFor(CLIP_DURATION_MS);
    const onEnd = jest.fn();
    player.play(onEnd);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(onEnd).not.toHaveBeenCalled();
  });
});

describe('loading', () => {
  it('does not play a clip that replaces a playing one', async () => {
    const { player } = await playFor(400);
    player.load(CAT);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(nativeAudio.playbackStarts.map((start) => start.source)).toEqual([DOG]);
  });

  it('ignores a late finish event of the replaced clip', async () => {
    const { player } = await playFor(CLIP_DURATION_MS);
    const onEnd = jest.fn();
    player.load(CAT);
    player.play(onEnd);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('reports an error that arrived before play', async () => {
    const player = await loadPlayer(CORRUPT_SOURCE);
    const onEnd = jest.fn();
    player.play(onEnd);
    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('reports an error that arrives after play', async () => {
    const onEnd = jest.fn();
    expoAudioOutput.createPlayer(CORRUPT_SOURCE).play(onEnd);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('clears an error when another clip is loaded', async () => {
    const player = await loadPlayer(CORRUPT_SOURCE);
    player.load(CAT);
    player.play(jest.fn());
    expect(nativeAudio.playbackStarts).toEqual([{ source: CAT, positionMs: 0 }]);
  });
});

describe('interruptions', () => {
  it('reports a pause by the system, which has no finish event', async () => {
    const { onEnd } = await playFor(400);
    startCall();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(onEnd.mock.calls).toEqual([['interrupted']]);
  });

  it('does not resume a released player after a call', async () => {
    const { player } = await playFor(400);
    startCall();
    player.release();
    endCall();
    expect(nativeAudio.playbackStarts).toHaveLength(1);
  });

  if (Platform.OS === 'ios') {
    it('reports an interruption when the session cannot be activated', async () => {
      startCall();
      const { onEnd } = await playFor(0);
      expect(onEnd.mock.calls).toEqual([['interrupted']]);
    });
  }
});

describe('release', () => {
  it('frees the native player', async () => {
    (await loadPlayer()).release();
    expect(players.map((player) => player.isReleased)).toEqual([true]);
  });

  it('does not start a clip that is released during its rewind', async () => {
    const { player } = await playFor(400);
    const onEnd = jest.fn();
    player.play(onEnd);
    player.release();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(onEnd).not.toHaveBeenCalled();
  });
});
