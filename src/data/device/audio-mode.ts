import { setAudioModeAsync } from 'expo-audio';

/** Passes the whole mode, because expo-audio resets each omitted field. */
export function applyAudioMode(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    // The other interruption modes keep playing through a call.
    interruptionMode: 'doNotMix',
    allowsRecording: purpose === 'recording',
    allowsBackgroundRecording: false,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
