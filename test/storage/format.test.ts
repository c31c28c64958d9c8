import { expect, it } from 'vitest';
import { loadStartupState } from '../../src/use-cases/load-app-state';
import { FakeDevice } from '../fakes/fake-device';
import { createM4a } from '../fakes/m4a';
import { describeCards, startApp } from './app-run';

// What a family stored with format version 1. Every later release must open it: never edit it.
const VERSION_1_VALUES = {
  settings:
    '{"language":"es","voiceOn":true,"animalSoundOn":false,"effectsOn":true,"flipSoundOn":false,"autoForward":true,"autoForwardSec":9,"showRecordButton":true}',
  recordingIndex:
    '[{"cardId":"ball","fileUri":"recordings/ball.m4a","durationMs":1400,"createdAt":"2027-01-10T08:00:00.000Z"},{"cardId":"custom-myr1k2abc123","fileUri":"recordings/custom-myr1k2abc123.m4a","durationMs":900,"createdAt":"2027-01-10T08:05:00.000Z"}]',
  hiddenCardIds: '["clock"]',
  photoOverrides: '{"dog":{"path":"photos/dog.myr1j0def456.webp","width":1200,"height":900}}',
  'customCard:custom-myr1k2abc123':
    '{"id":"custom-myr1k2abc123","deckId":"things","wordEn":"Grandma","wordEs":"abuela","photo":{"path":"photos/custom-myr1k2abc123.myr1k2ghi789.webp","width":900,"height":1200},"createdAt":"2027-01-10T08:05:00.000Z"}',
};

const VERSION_1_FILES = {
  'recordings/ball.m4a': createM4a(1400, 'ball voice'),
  'recordings/custom-myr1k2abc123.m4a': createM4a(900, 'Grandma voice'),
  'photos/dog.myr1j0def456.webp': Buffer.from('dog photo'),
  'photos/custom-myr1k2abc123.myr1k2ghi789.webp': Buffer.from('Grandma photo'),
};

async function openVersion1() {
  const device = new FakeDevice();
  for (const [key, value] of Object.entries(VERSION_1_VALUES)) device.disk.values.set(key, value);
  for (const [path, bytes] of Object.entries(VERSION_1_FILES)) device.disk.writeFile(path, bytes);
  const context = await startApp(device);
  await loadStartupState(context);
  return { device, context };
}

it('opens the settings of version 1', async () => {
  const { context } = await openVersion1();
  expect(context.stores.settings.getState()).toMatchObject(JSON.parse(VERSION_1_VALUES.settings));
});

it('opens the recordings, photos and custom cards of version 1', async () => {
  const { device, context } = await openVersion1();
  expect(describeCards(device, context)).toEqual({
    ball: { voice: 'ball voice', durationMs: 1400 },
    dog: { photo: 'dog photo' },
    Grandma: { voice: 'Grandma voice', durationMs: 900, photo: 'Grandma photo' },
  });
});

it('opens the hidden cards of version 1', async () => {
  const { context } = await openVersion1();
  expect([...context.stores.library.getState().hiddenCardIds]).toEqual(['clock']);
});
