import { beforeEach, describe, expect, it, vi } from 'vitest';
import { changeCardPhoto } from '../../src/use-cases/cards/change-card-photo';
import {
  deleteAllRecordings,
  deleteRecording,
} from '../../src/use-cases/recordings/delete-recording';
import { dropUnplayableRecording } from '../../src/use-cases/recordings/drop-unplayable-recording';
import { saveRecording } from '../../src/use-cases/recordings/save-recording';
import { FakeDevice } from '../fakes/fake-device';
import { createM4a } from '../fakes/m4a';
import { createDraftRecording, describeCards, startApp } from './app-run';

const DOG = { voice: 'recording-dog', durationMs: 1500 };

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockReturnValue();
});

describe('the recording index', () => {
  it('resolves recordings in a moved document directory', async () => {
    const device = new FakeDevice().storeRecording('dog');
    device.disk.documentUri = 'file:///container-2/Documents/';
    expect(describeCards(device, await startApp(device))).toEqual({ dog: DOG });
  });

  it.each(['[{"cardId":', '{"dog":1}', '[null,{"cardId":"dog","durationMs":"long"}]'])(
    'is rebuilt from the files when it holds %s',
    async (damagedText) => {
      const device = new FakeDevice().storeRecording('dog');
      const expectedIndex = device.disk.readJson('recordingIndex');
      device.disk.values.set('recordingIndex', damagedText);
      vi.advanceTimersByTime(60_000);
      await startApp(device);
      expect(device.disk.readJson('recordingIndex')).toEqual(expectedIndex);
    },
  );

  it('is not overwritten when its read fails, and the recordings still play', async () => {
    const device = new FakeDevice().storeRecording('dog');
    const writtenKeys: string[] = [];
    device.disk.selectFault = ({ name, target }) => {
      if (name === 'setItem') writtenKeys.push(target);
      return name === 'getItem' ? 'failure' : undefined;
    };
    expect(describeCards(device, await startApp(device))).toEqual({ dog: DOG });
    expect(writtenKeys).toEqual([]);
  });

  it('is kept when the directory cannot be listed', async () => {
    const device = new FakeDevice().storeRecording('dog');
    device.disk.selectFault = ({ name }) => (name === 'listFiles' ? 'failure' : undefined);
    expect(describeCards(device, await startApp(device))).toEqual({ dog: DOG });
  });

  it('drops an entry whose file is missing', async () => {
    const device = new FakeDevice().storeRecording('dog');
    device.disk.files.clear();
    await startApp(device);
    expect(device.disk.readJson('recordingIndex')).toEqual([]);
  });

  it('keeps an entry when playback failed because the file cannot be read', async () => {
    const device = new FakeDevice().storeRecording('dog');
    const context = await startApp(device);
    device.disk.selectFault = ({ name }) => (name === 'readBytes' ? 'failure' : undefined);
    await dropUnplayableRecording(context, device.disk.readJson('recordingIndex')[0], true);
    expect(describeCards(device, context)).toEqual({ dog: DOG });
  });

  it('keeps a new recording when the one that it replaced is reported unplayable', async () => {
    const device = new FakeDevice().storeRecording('dog');
    const context = await startApp(device);
    const [oldEntry] = device.disk.readJson('recordingIndex');
    vi.advanceTimersByTime(1000);
    await saveRecording(context, 'dog', createDraftRecording(device, 'new'));
    await dropUnplayableRecording(context, oldEntry, true);
    expect(describeCards(device, context).dog?.voice).toBe('new');
  });
});

describe('recording files', () => {
  it('applies concurrent saves and deletions in order', async () => {
    const device = new FakeDevice();
    const context = await startApp(device);
    await Promise.all([
      saveRecording(context, 'dog', createDraftRecording(device, 'first')),
      saveRecording(context, 'cat', createDraftRecording(device, 'second')),
      deleteRecording(context, 'dog'),
      saveRecording(context, 'cat', createDraftRecording(device, 'third')),
    ]);
    expect(describeCards(device, context)).toEqual({ cat: { voice: 'third', durationMs: 2000 } });
  });

  it('leaves the file of an unknown card alone, even on delete-all', async () => {
    const device = new FakeDevice().storeRecording('dog');
    device.disk.writeFile('recordings/unicorn.m4a', createM4a(1000));
    await deleteAllRecordings(await startApp(device));
    expect(device.disk.listPaths()).toEqual(['recordings/unicorn.m4a']);
  });

  it('removes a corrupt file when its card is next saved', async () => {
    const device = new FakeDevice();
    device.disk.writeFile('recordings/dog.m4a.corrupt', Buffer.from('noise'));
    await saveRecording(await startApp(device), 'dog', createDraftRecording(device, 'new'));
    expect(device.disk.listPaths()).toEqual(['recordings/dog.m4a']);
  });

  it('removes a corrupt file on delete-all', async () => {
    const device = new FakeDevice();
    device.disk.writeFile('recordings/dog.m4a.corrupt', Buffer.from('noise'));
    await deleteAllRecordings(await startApp(device));
    expect(device.disk.listPaths()).toEqual([]);
  });
});

describe('a damaged record', () => {
  function createDevice() {
    const device = new FakeDevice().storeCustomCard('Ana').storeCustomCard('Rex');
    return device.storePhotoOverride('cat');
  }

  it.each(['{"id":', 'null', '{"id":"custom-ana"}'])('%s costs no other card', async (text) => {
    const device = createDevice();
    device.disk.values.set('customCard:custom-ana', text);
    expect(Object.keys(describeCards(device, await startApp(device)))).toEqual(['Rex', 'cat']);
  });

  it('costs no other card when its read fails', async () => {
    const device = createDevice();
    device.disk.selectFault = ({ target }) =>
      target === 'customCard:custom-ana' ? 'failure' : undefined;
    expect(Object.keys(describeCards(device, await startApp(device)))).toEqual(['Rex', 'cat']);
  });

  it.each(['customCard:custom-ana', 'photoOverrides'])(
    'under %s never causes a file to be deleted',
    async (key) => {
      const device = createDevice();
      const expectedPaths = device.disk.listPaths();
      device.disk.values.set(key, '{');
      const context = await startApp(device);
      await changeCardPhoto(context, context.stores.library.getState().cardsById.get('dog')!);
      await startApp(device);
      expect(device.disk.listPaths()).toEqual(expect.arrayContaining(expectedPaths));
    },
  );
});
