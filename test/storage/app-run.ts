import { getCardWord } from '../../src/domain/library-card';
import { createAppContext, type AppContext } from '../../src/use-cases/app-context';
import { findStoredPhoto } from '../../src/stores/library-store';
import { loadFamilyData } from '../../src/use-cases/load-app-state';
import type { FakeDevice } from '../fakes/fake-device';
import type { Fault } from '../fakes/fake-disk';
import { createM4a, readM4aLabel } from '../fakes/m4a';

export async function startApp(device: FakeDevice) {
  const context = createAppContext(device.createServices());
  await loadFamilyData(context);
  return context;
}

export function createDraftRecording({ disk }: FakeDevice, label: string, durationMs = 2000) {
  return {
    uri: disk.writeTemporaryFile(createM4a(durationMs, label)),
    durationMs,
    isSilent: false,
  };
}

export interface FaultPlan {
  fault: Fault;
  /** The index of the first storage operation that faults. */
  step: number;
  /** How many consecutive operations fault. More than one also breaks the rollback. */
  length: number;
}

/** Runs `action` under `plan`. `result` is `killed` if the process died before it settled. */
export async function runWithFault<Result>(
  { disk }: FakeDevice,
  plan: FaultPlan | null,
  action: () => Promise<Result>,
) {
  let operationCount = 0;
  disk.selectFault = () => {
    const offset = operationCount - (plan?.step ?? Infinity);
    operationCount += 1;
    return plan && offset >= 0 && offset < plan.length ? plan.fault : undefined;
  };
  let isKilled = false;
  const kill = new Promise<'killed'>((resolve) => {
    disk.onKill = () => {
      isKilled = true;
      resolve('killed');
    };
  });
  const result = await Promise.race([action(), kill]);
  disk.selectFault = () => undefined;
  return { result, operationCount, isKilled };
}

/** Returns what the family sees and hears on each card that they changed, read from the files. */
export function describeCards({ disk }: FakeDevice, { stores }: AppContext) {
  const library = stores.library.getState();
  const { recordings } = stores.recordings.getState();
  const entries = library.cards.flatMap((card) => {
    const recording = recordings.get(card.id);
    const photo = findStoredPhoto(library, card);
    if (!recording && !photo) return [];
    const description = {
      voice: recording && readM4aLabel(disk.files.get(recording.fileUri)!.bytes),
      durationMs: recording?.durationMs,
      photo: photo && String(disk.files.get(photo.path)!.bytes),
    };
    return [[getCardWord(card, 'en'), description] as const];
  });
  return Object.fromEntries(entries);
}
