import type { LibraryCard } from '../../domain/library-card';
import type { PlaybackResult } from '../../services/audio-output';
import type { Session } from '../../stores/session-store';
import type { AppContext } from '../app-context';
import { dropUnplayableRecording } from '../recordings/drop-unplayable-recording';
import { findBuiltInVoiceClip, findSoundClip, findVoiceClip, getRecordingClip } from './card-clips';

const SOUND_GAP_MS = 300;

/** Plays the card's recording, or the built-in voice if it has none or the file is unplayable. */
export function playCardVoice(
  context: AppContext,
  card: LibraryCard,
  onEnd: (result: PlaybackResult) => void,
): void {
  const playBuiltInVoice = (onVoiceEnd: typeof onEnd): void => {
    const clip = findBuiltInVoiceClip(context, card);
    if (clip) context.playerPool.play(clip, onVoiceEnd);
    else onVoiceEnd('failed');
  };

  const recording = context.stores.recordings.getState().recordings.get(card.id);
  if (!recording) {
    playBuiltInVoice(onEnd);
    return;
  }
  context.playerPool.play(getRecordingClip(context, recording), (result) => {
    if (result !== 'failed') {
      onEnd(result);
      return;
    }
    void dropUnplayableRecording(context, recording, false);
    playBuiltInVoice((voiceResult) => {
      if (voiceResult === 'finished') void dropUnplayableRecording(context, recording, true);
      onEnd(voiceResult);
    });
  });
}

/**
 * Plays the voice, a gap, then the card's sound, each under its switch, and reports each phase.
 * The last phase is `idle`. To end it early, stop the pool and call the returned function.
 */
export function playCardAudio(
  context: AppContext,
  card: LibraryCard,
  onPhase: (playback: Session['playback']) => void,
): () => void {
  const soundClip = findSoundClip(context, card);
  let gapTimer: ReturnType<typeof setTimeout> | undefined;

  const finishSequence = (): void => {
    onPhase('idle');
  };
  const playSound = (): void => {
    if (!soundClip) {
      finishSequence();
      return;
    }
    onPhase('sfx');
    context.playerPool.play(soundClip, finishSequence);
  };

  if (context.stores.settings.getState().voiceOn && findVoiceClip(context, card)) {
    onPhase('voice');
    playCardVoice(context, card, (result) => {
      if (soundClip && result !== 'interrupted') gapTimer = setTimeout(playSound, SOUND_GAP_MS);
      else finishSequence();
    });
  } else {
    playSound();
  }

  return () => {
    clearTimeout(gapTimer);
  };
}
