import type { Language } from '../../domain/language';
import type { StoredPhoto } from '../../domain/photo';
import type { VoiceRecording } from '../../domain/recording';
import { parseSettings, type Settings } from '../../domain/settings';
import type { KeyValueStorage } from '../../services/key-value-storage';
import { createCustomCardRepository, type CustomCardRepository } from './custom-card-repository';
import { createJsonRepository, type JsonRepository } from './json-repository';
import { parseHiddenCardIds, parsePhotoOverrides, parseRecordingIndex } from './stored-formats';

export interface Repositories {
  settings: JsonRepository<Settings>;
  recordingIndex: JsonRepository<VoiceRecording[]>;
  hiddenCardIds: JsonRepository<string[]>;
  photoOverrides: JsonRepository<Record<string, StoredPhoto>>;
  customCards: CustomCardRepository;
}

export function createRepositories(
  storage: KeyValueStorage,
  defaultLanguage: Language,
): Repositories {
  return {
    settings: createJsonRepository(storage, 'settings', (json) =>
      parseSettings(json, defaultLanguage),
    ),
    recordingIndex: createJsonRepository(storage, 'recordingIndex', parseRecordingIndex),
    hiddenCardIds: createJsonRepository(storage, 'hiddenCardIds', parseHiddenCardIds),
    photoOverrides: createJsonRepository(storage, 'photoOverrides', parsePhotoOverrides),
    customCards: createCustomCardRepository(storage),
  };
}
