import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { RecorderSession, type RecorderState } from '../use-cases/recordings/recorder-session';
import { useAppContext } from './use-app-context';

export interface Recorder {
  session: RecorderSession;
  state: RecorderState;
}

/** Returns a recorder that closes the microphone as soon as its screen loses focus. */
export function useRecorder(): Recorder {
  const context = useAppContext();
  const [session] = useState(() => new RecorderSession(context));
  useFocusEffect(useCallback(() => session.open(), [session]));
  return { session, state: useStore(session.store) };
}
