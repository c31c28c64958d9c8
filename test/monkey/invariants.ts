import { DECKS } from '../../src/data/generated/catalog';
import { getDeckTitle } from '../../src/domain/deck';
import { FLIP_DURATION_MS } from '../../src/use-cases/playback/viewer-session';
import { listCardClips } from './device-monitor';
import type { MonkeyApp } from './monkey-app';

/** Throws if an invariant that holds after every event is violated. */
export function assertInvariants(app: MonkeyApp) {
  if (app.deviceViolations.length > 0) throw new Error(app.deviceViolations.join('\n'));
  assertChildScreen(app);
  assertSingleViewer(app);
  assertSilenceWithoutCard(app);
  assertMatchingCard(app);
  assertSpeakingCardIsOpaque(app);
}

/** Any control that Home, the viewer and the gate lack belongs to a parent or an error screen. */
function assertChildScreen({ getScreen, messages, settings }: MonkeyApp) {
  const { common, error, gate, home, viewer } = messages;
  const { name, mountedLabels } = getScreen();
  if (mountedLabels.includes(error.goHome)) throw new Error('The error screen is mounted');

  const childLabels = [
    ...DECKS.map((deck) => getDeckTitle(deck, settings.language)),
    ...[home.parentSettings, common.back, viewer.record],
    ...[common.close, gate.backspace, gate.confirm, ...'0123456789'],
  ];
  const parentLabels = mountedLabels.filter((label) => !childLabels.includes(label));
  if (parentLabels.length > 0) {
    throw new Error(`A parent screen is mounted, with the controls: ${parentLabels.join(', ')}`);
  }
  if (name === 'other') throw new Error('The top screen is not Home, the viewer or the gate');
}

function assertSingleViewer({ getScreen }: MonkeyApp) {
  const { viewerCount } = getScreen();
  if (viewerCount > 1) throw new Error(`${viewerCount} viewers are mounted`);
}

function assertSilenceWithoutCard({ device, getScreen }: MonkeyApp) {
  const appStatus = device.system.getAppStatus();
  const { name } = getScreen();
  const [clipName] = device.audio.listPlayingClips();
  if (clipName && (name !== 'viewer' || appStatus !== 'active')) {
    throw new Error(`Clip "${clipName}" plays on screen "${name}" with app status "${appStatus}"`);
  }
}

function assertMatchingCard({ device, expectedCards, getScreen }: MonkeyApp) {
  const { card } = getScreen();
  if (!card) return;
  const clipNames = listCardClips(device);
  const hasMatch = expectedCards.some(
    (expected) =>
      expected.word === card.word &&
      expected.photoUri === card.photoUri &&
      clipNames.every((name) => expected.clipNames.includes(name)),
  );
  if (!hasMatch) {
    throw new Error(`No card has word "${card.word}", photo ${card.photoUri} and [${clipNames}]`);
  }
}

/** A drag, and the animation that follows it, may show a neighbor while the current card speaks. */
function assertSpeakingCardIsOpaque({ device, getScreen, pointers }: MonkeyApp) {
  const { card } = getScreen();
  const idleMs = performance.now() - pointers.lastTouchAt;
  const isAtRest = pointers.listTouches().length === 0 && idleMs > FLIP_DURATION_MS;
  if (card && isAtRest && listCardClips(device).length > 0 && card.getOpacity() !== 1) {
    throw new Error(`Card "${card.word}" speaks while its opacity is ${card.getOpacity()}`);
  }
}
