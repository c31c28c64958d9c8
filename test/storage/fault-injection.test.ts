import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { Problem } from '../../src/domain/problem';
import type { AppContext } from '../../src/use-cases/app-context';
import { addCustomCard } from '../../src/use-cases/cards/add-custom-card';
import { changeCardPhoto, restoreOriginalPhoto } from '../../src/use-cases/cards/change-card-photo';
import { deleteCustomCard } from '../../src/use-cases/cards/delete-custom-card';
import { editCustomCard } from '../../src/use-cases/cards/update-custom-card';
import {
  deleteAllRecordings,
  deleteRecording,
} from '../../src/use-cases/recordings/delete-recording';
import { saveRecording } from '../../src/use-cases/recordings/save-recording';
import { FakeDevice } from '../fakes/fake-device';
import {
  createDraftRecording,
  describeCards,
  runWithFault,
  startApp,
  type FaultPlan,
} from './app-run';

type Action = (context: AppContext, device: FakeDevice) => Promise<Problem | null>;

const getCard = ({ stores }: AppContext, id: string) =>
  stores.library.getState().cardsById.get(id)!;

const ACTIONS: Record<string, Action> = {
  'save a recording': (context, device) =>
    saveRecording(context, 'clock', createDraftRecording(device, 'new')),
  'replace a recording': (context, device) =>
    saveRecording(context, 'dog', createDraftRecording(device, 'new')),
  'delete a recording': (context) => deleteRecording(context, 'dog'),
  'delete all recordings': deleteAllRecordings,
  'add a photo override': (context) => changeCardPhoto(context, getCard(context, 'dog')),
  'replace a photo override': (context) => changeCardPhoto(context, getCard(context, 'cat')),
  'restore an original photo': (context) => restoreOriginalPhoto(context, 'cat'),
  'add a custom card': async (context, device) =>
    addCustomCard(context, {
      deckId: 'food',
      wordEn: 'Oatmeal',
      wordEs: '',
      photo: (await device.photoPicker.pickPhoto())!,
      recording: createDraftRecording(device, 'new'),
    }),
  'edit a custom card': (context) =>
    editCustomCard(context, 'custom-ana', { deckId: 'things', wordEn: 'Anita', wordEs: '' }),
  'replace the photo of a custom card': (context) =>
    changeCardPhoto(context, getCard(context, 'custom-ana')),
  'delete a custom card': (context) => deleteCustomCard(context, 'custom-ana'),
};

const FAULTS: [string, Omit<FaultPlan, 'step'>][] = [
  ['one failure', { fault: 'failure', length: 1 }],
  ['a lasting failure', { fault: 'failure', length: Infinity }],
  ['a kill', { fault: 'kill', length: 1 }],
];

async function runAction(action: Action, plan: FaultPlan | null) {
  const device = new FakeDevice()
    .storeRecording('dog')
    .storeRecording('ball')
    .storePhotoOverride('cat')
    .storeCustomCard('Ana');
  const context = await startApp(device);
  const before = describeCards(device, context);
  vi.advanceTimersByTime(1000);
  const outcome = await runWithFault(device, plan, () => action(context, device));
  const after = describeCards(device, await startApp(device));
  return { ...outcome, before, after, disk: device.disk };
}

/** Runs `action` once without a fault, then once with the fault at each of its storage steps. */
async function runAtEachStep(action: Action, fault: Omit<FaultPlan, 'step'>) {
  const clean = await runAction(action, null);
  const runs = [];
  for (let step = 0; step < clean.operationCount; step += 1) {
    runs.push({ step, ...(await runAction(action, { ...fault, step })) });
  }
  return { clean, runs };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockReturnValue();
});

describe.each(Object.entries(ACTIONS))('%s', (name, action) => {
  it('takes effect without a fault', async () => {
    const { result, before, after } = await runAction(action, null);
    expect(result).toBeNull();
    expect(after).not.toEqual(before);
  });

  it.each(FAULTS)('leaves each card old or new after %s at any step', async (_fault, fault) => {
    const { clean, runs } = await runAtEachStep(action, fault);
    for (const { step, before, after } of runs) {
      // Delete-all is one deletion a card. Every other action is atomic as a whole.
      const words = name === 'delete all recordings' ? Object.keys(before) : [];
      for (const word of words) {
        expect([before[word], clean.after[word]], `step ${step}`).toContainEqual(after[word]);
      }
      if (words.length === 0) expect([before, clean.after], `step ${step}`).toContainEqual(after);
    }
  });

  it.each(FAULTS)('is permanent once reported as done, under %s', async (_fault, fault) => {
    const { clean, runs } = await runAtEachStep(action, fault);
    const undoneRuns = runs.filter(
      ({ result, after }) =>
        result === null && JSON.stringify(after) !== JSON.stringify(clean.after),
    );
    expect(undoneRuns.map(({ step }) => step)).toEqual([]);
  });

  it.each(FAULTS)('leaves no temporary file after %s and a restart', async (_fault, fault) => {
    const { runs } = await runAtEachStep(action, fault);
    const leftovers = runs.flatMap(({ disk }) => [
      ...disk.temporaryFiles.keys(),
      ...disk.listPaths().filter((path) => !/\.(m4a|webp)$/.test(path)),
    ]);
    expect(leftovers).toEqual([]);
  });
});

it('keeps the old recording and its entry whenever a replacement reports one failure', async () => {
  const { runs } = await runAtEachStep(ACTIONS['replace a recording']!, FAULTS[0]![1]);
  const failedRuns = runs.filter(({ result }) => result !== null);
  expect(failedRuns.length).toBeGreaterThan(0);
  for (const { step, before, after } of failedRuns) expect(after, `step ${step}`).toEqual(before);
});

it.each(['add a custom card', 'delete a custom card'])(
  'leaves no orphaned file when a kill interrupts: %s',
  async (name) => {
    const { runs } = await runAtEachStep(ACTIONS[name]!, { fault: 'kill', length: 1 });
    for (const { step, after, disk } of runs) {
      const usedFiles = Object.values(after).flatMap(({ voice, photo }) => [voice, photo]);
      expect(disk.files.size, `step ${step}`).toBe(usedFiles.filter(Boolean).length);
    }
  },
);
