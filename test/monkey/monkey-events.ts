import { DeviceEventEmitter, Platform } from 'react-native';
import type { AppStatus } from '../../src/services/system';
import type { MonkeyApp } from './monkey-app';
import type { Control } from './screen-snapshot';
import type { SeededRandom } from './seeded-random';

const MAX_POINTER_COUNT = 10;

interface EventRecord {
  description: string;
  /** The caller presses these after it has logged `description`, because a press can throw. */
  controls?: Control[];
}

const EVENT_SENDERS = {
  addFinger: (app, random) => addPointers(app, createPoints(random, 1)),
  addPalm: (app, random) => addPointers(app, createPoints(random, random.getInteger(2, 5))),
  movePointers,
  releasePointers,
  cancelPointers: ({ pointers }) => {
    pointers.cancelPointers();
    return { description: 'cancel all pointers' };
  },
  tapCard: (app, random) => dragFinger(app, random, 25),
  swipeCard: (app, random) => dragFinger(app, random, 300),
  pressControl: (app, random) => pickControls(app, random, 1),
  pressControls: (app, random) => pickControls(app, random, random.getInteger(2, 5)),
  pressAndroidBack: () => {
    DeviceEventEmitter.emit('hardwareBackPress');
    return { description: 'Android back' };
  },
  interruptAudio: ({ device }) => {
    device.audio.interruptPlayback();
    return { description: 'audio interruption' };
  },
  enterInactive: (app) => setAppStatus(app, 'inactive'),
  enterBackground: (app) => setAppStatus(app, 'background'),
  enterForeground: (app) => setAppStatus(app, 'active'),
  jumpClock: (_app, random) => {
    const offsetMs = random.getInteger(-60_000, 600_000);
    jest.setSystemTime(Date.now() + offsetMs);
    return { description: `clock jump of ${offsetMs} ms` };
  },
} satisfies Record<string, (app: MonkeyApp, random: SeededRandom) => EventRecord>;

type EventWeights = Partial<Record<keyof typeof EVENT_SENDERS, number>>;

const SYSTEM_WEIGHTS: EventWeights = {
  pressAndroidBack: Platform.OS === 'android' ? 1 : 0,
  enterInactive: 1,
  enterBackground: 1,
  jumpClock: 1,
};

const VIEWER_WEIGHTS: EventWeights = {
  ...SYSTEM_WEIGHTS,
  addFinger: 20,
  addPalm: 6,
  movePointers: 40,
  releasePointers: 40,
  cancelPointers: 4,
  tapCard: 20,
  swipeCard: 16,
  pressControl: 3,
  pressControls: 1,
  interruptAudio: 3,
};

const BUTTON_SCREEN_WEIGHTS: EventWeights = {
  ...SYSTEM_WEIGHTS,
  pressControl: 40,
  pressControls: 10,
};

const AWAY_WEIGHTS: EventWeights = { enterForeground: 4, enterBackground: 1, jumpClock: 2 };

/** Sends one random event that is possible on the current screen and with the app's status. */
export function sendRandomEvent(app: MonkeyApp, random: SeededRandom): EventRecord {
  return EVENT_SENDERS[random.pickWeightedKey(selectWeights(app))](app, random);
}

/** Returns the time until the next event: mostly within a flip, sometimes past AutoForward. */
export function selectDelayMs(random: SeededRandom) {
  const range = random.pickWeightedKey({ none: 30, short: 55, medium: 13, long: 2 });
  return random.getInteger(0, { none: 0, short: 250, medium: 2000, long: 12_000 }[range]);
}

function selectWeights({ device, getScreen, pointers }: MonkeyApp): EventWeights {
  if (device.system.getAppStatus() !== 'active') return AWAY_WEIGHTS;
  if (getScreen().name === 'viewer') return VIEWER_WEIGHTS;
  // Pointers can still be down on the card when the gate covers it.
  const hasPointers = pointers.listTouches().length > 0;
  return hasPointers ? { releasePointers: 1, cancelPointers: 1 } : BUTTON_SCREEN_WEIGHTS;
}

function createPoints(random: SeededRandom, count: number) {
  return Array.from({ length: count }, () => ({
    x: random.getInteger(0, 390),
    y: random.getInteger(80, 844),
  }));
}

function addPointers({ pointers }: MonkeyApp, points: { x: number; y: number }[]) {
  const freeCount = MAX_POINTER_COUNT - pointers.listTouches().length;
  const touches = pointers.addPointers(points.slice(0, Math.max(0, freeCount)));
  return { description: `down ${JSON.stringify(touches)}` };
}

/** Returns all pointers or one. Adds a pointer if none is down, so that no event is empty. */
function pickTouches({ pointers }: MonkeyApp, random: SeededRandom) {
  const touches = pointers.listTouches();
  if (touches.length === 0) return pointers.addPointers(createPoints(random, 1));
  return random.pickItem([touches, [random.pickItem(touches)]]);
}

function movePointers(app: MonkeyApp, random: SeededRandom) {
  const maxDistance = random.pickItem([10, 10, 40, 400]);
  const touches = app.pointers.movePointers(
    pickTouches(app, random),
    random.getInteger(-maxDistance, maxDistance),
    random.getInteger(-maxDistance, maxDistance),
  );
  return { description: `move ${JSON.stringify(touches)}` };
}

function releasePointers(app: MonkeyApp, random: SeededRandom) {
  const touches = pickTouches(app, random);
  app.pointers.releasePointers(touches);
  return { description: `up ${JSON.stringify(touches)}` };
}

function dragFinger({ pointers }: MonkeyApp, random: SeededRandom, maxDistance: number) {
  const deltaX = random.getInteger(-maxDistance, maxDistance);
  const deltaY = random.getInteger(-maxDistance, maxDistance) / 2;
  const touches = pointers.addPointers(createPoints(random, 1));
  pointers.releasePointers(pointers.movePointers(touches, deltaX, deltaY));
  return { description: `down, move by (${deltaX}, ${deltaY}), up` };
}

/** No render happens between the presses, and one control can be pressed several times. */
function pickControls({ getScreen }: MonkeyApp, random: SeededRandom, count: number) {
  const { visibleControls } = getScreen();
  const controls = Array.from({ length: count }, () => random.pickItem(visibleControls));
  return { description: `press ${controls.map(({ label }) => label).join(' + ')}`, controls };
}

/** The system cancels all touches when the app leaves the foreground. */
function setAppStatus({ device, pointers }: MonkeyApp, status: AppStatus) {
  pointers.cancelPointers();
  device.system.setAppStatus(status);
  return { description: `app status ${status}` };
}
