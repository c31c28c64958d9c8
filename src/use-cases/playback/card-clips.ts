import { FLIP_SOUND } from '../../data/generated/catalog';
import { isCustomCard, type LibraryCard } from '../../domain/library-card';
import type { VoiceRecording } from '../../domain/recording';
import type { AudioSource } from '../../services/audio-output';
import type { AppContext } from '../app-context';
import type { Clip } from './player-pool';

/** For a source whose audio never changes: a bundled asset or a draft recording. */
export function createClip(source: AudioSource): Clip {
  return { key: String(source), source };
}

export function getRecordingClip(context: AppContext, recording: VoiceRecording): Clip {
  return {
    key: `${recording.fileUri}@${recording.createdAt}`,
    source: context.services.files.resolveUri(recording.fileUri),
  };
}

/** A custom card has no built-in voice. */
export function findBuiltInVoiceClip(context: AppContext, card: LibraryCard): Clip | null {
  if (isCustomCard(card)) return null;
  const { language } = context.stores.settings.getState();
  return createClip(language === 'es' ? card.audioEs : card.audioEn);
}

export function findVoiceClip(context: AppContext, card: LibraryCard): Clip | null {
  const recording = context.stores.recordings.getState().recordings.get(card.id);
  return recording ? getRecordingClip(context, recording) : findBuiltInVoiceClip(context, card);
}

/** Returns the card's animal sound or effect, if its switch is on. */
export function findSoundClip(context: AppContext, card: LibraryCard): Clip | null {
  if (isCustomCard(card) || card.sfxAsset === null) return null;
  const { animalSoundOn, effectsOn } = context.stores.settings.getState();
  const isEnabled = card.sfxKind === 'animal' ? animalSoundOn : effectsOn;
  return isEnabled ? createClip(card.sfxAsset) : null;
}

/** Returns the clip that plays first when the card is shown. */
export function findFirstClip(context: AppContext, card: LibraryCard): Clip | null {
  const voiceClip = context.stores.settings.getState().voiceOn
    ? findVoiceClip(context, card)
    : null;
  return voiceClip ?? findSoundClip(context, card);
}

export function findFlipClip(context: AppContext): Clip | null {
  return context.stores.settings.getState().flipSoundOn ? createClip(FLIP_SOUND) : null;
}
