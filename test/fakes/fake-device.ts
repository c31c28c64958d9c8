import type { CustomCard } from '../../src/domain/custom-card';
import type { Settings } from '../../src/domain/settings';
import type { Services } from '../../src/services/services';
import { FakeAudioOutput } from './fake-audio-output';
import { FakeDisk } from './fake-disk';
import { FakeMicrophone } from './fake-microphone';
import { FakePhotoPicker } from './fake-photo-picker';
import { FakeSystem } from './fake-system';
import { createM4a } from './m4a';

/** A phone with nothing stored. The `store` methods write the formats of docs/storage.md. */
export class FakeDevice {
  readonly disk = new FakeDisk();
  readonly audio = new FakeAudioOutput(this.disk);
  readonly microphone = new FakeMicrophone(this.disk);
  readonly photoPicker = new FakePhotoPicker(this.disk);
  readonly system = new FakeSystem();

  /** Returns the services for a new run of the app. */
  createServices(): Services {
    const { audio: audioOutput, microphone, photoPicker, system } = this;
    return { ...this.disk.connect(), audioOutput, microphone, photoPicker, system };
  }

  storeSettings(settings: Partial<Settings>) {
    return this.storeJson('settings', settings);
  }

  /** The recording is labelled `recording-<cardId>`. */
  storeRecording(cardId: string, durationMs = 1500) {
    const fileUri = `recordings/${cardId}.m4a`;
    this.disk.writeFile(fileUri, createM4a(durationMs, `recording-${cardId}`));
    const entry = { cardId, fileUri, durationMs, createdAt: new Date().toISOString() };
    return this.storeJson('recordingIndex', [
      ...(this.disk.readJson('recordingIndex') ?? []),
      entry,
    ]);
  }

  /** Stores the card with its photo and recording. Its id is `custom-<wordEn in lower case>`. */
  storeCustomCard(wordEn: string, fields: Partial<CustomCard> = {}) {
    const id = `custom-${wordEn.toLowerCase()}`;
    const photo = this.storePhoto(id);
    const createdAt = new Date().toISOString();
    const card = { id, deckId: 'things', wordEn, wordEs: '', photo, createdAt, ...fields };
    return this.storeJson(`customCard:${id}`, card).storeRecording(id);
  }

  storePhotoOverride(cardId: string) {
    const overrides = this.disk.readJson('photoOverrides');
    return this.storeJson('photoOverrides', { ...overrides, [cardId]: this.storePhoto(cardId) });
  }

  storeJson(key: string, value: unknown) {
    this.disk.values.set(key, JSON.stringify(value));
    return this;
  }

  private storePhoto(cardId: string) {
    const path = `photos/${cardId}.1.webp`;
    this.disk.writeFile(path, Buffer.from(`photo-${cardId}`));
    return { path, width: 900, height: 1200 };
  }
}
