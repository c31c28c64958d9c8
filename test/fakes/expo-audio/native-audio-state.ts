import type { AudioMode, AudioSource } from 'expo-audio';

/** The state of the device's audio system, which a test arranges and inspects. */
interface NativeAudioState {
  mode: Partial<AudioMode>;
  isModeChangeRefused: boolean;
  isSessionActive: boolean;
  isInCall: boolean;
  /** One entry for each time that a player began to sound. */
  playbackStarts: { source: AudioSource; positionMs: number }[];
  isPermissionGranted: boolean;
  permissionPromptCount: number;
  inputCount: number;
  isMicrophoneBusy: boolean;
  inputLevelDb: number;
  /** Returns the content of the file that a recorder writes when it stops. */
  encodeRecording: (durationMs: number) => Uint8Array;
}

function createInitialState(): NativeAudioState {
  return {
    mode: {},
    isModeChangeRefused: false,
    isSessionActive: false,
    isInCall: false,
    playbackStarts: [],
    isPermissionGranted: true,
    permissionPromptCount: 0,
    inputCount: 1,
    isMicrophoneBusy: false,
    inputLevelDb: -20,
    encodeRecording: () => new Uint8Array(),
  };
}

export const nativeAudio = createInitialState();

export function resetNativeAudioState(): void {
  Object.assign(nativeAudio, createInitialState());
}
