import type { AudioMode, AudioPlayerOptions, AudioSource } from 'expo-audio';
import { FakeAudioPlayer } from './fake-audio-player';
import { FakeAudioRecorder } from './fake-audio-recorder';
import { nativeAudio, resetNativeAudioState } from './native-audio-state';

export const players: FakeAudioPlayer[] = [];

/** Replaces `expo-audio`. It has no `preload`, which would cache a replaced recording by URI. */
export const fakeExpoAudio = {
  AudioModule: { AudioRecorder: FakeAudioRecorder },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      android: { outputFormat: 'mpeg4' },
      ios: { outputFormat: 'aac ' },
    },
  },
  createAudioPlayer(source: AudioSource, options?: AudioPlayerOptions): FakeAudioPlayer {
    const player = new FakeAudioPlayer(source, options);
    players.push(player);
    return player;
  },
  /** Replaces the whole mode: an omitted field does not keep its value. */
  setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
    if (nativeAudio.isModeChangeRefused) return Promise.reject(new Error('setCategory failed'));
    nativeAudio.mode = mode;
    return Promise.resolve();
  },
  getRecordingPermissionsAsync: () => Promise.resolve({ granted: nativeAudio.isPermissionGranted }),
  requestRecordingPermissionsAsync(): Promise<{ granted: boolean }> {
    nativeAudio.permissionPromptCount += 1;
    return Promise.resolve({ granted: nativeAudio.isPermissionGranted });
  },
};

export function resetFakeExpoAudio(): void {
  resetNativeAudioState();
  players.length = 0;
  FakeAudioRecorder.instances = [];
}

export function startCall(): void {
  nativeAudio.isInCall = true;
  for (const client of [...players, ...FakeAudioRecorder.instances]) client.handleCallStart();
}

export function endCall(): void {
  nativeAudio.isInCall = false;
  for (const client of [...players, ...FakeAudioRecorder.instances]) client.handleCallEnd();
}
