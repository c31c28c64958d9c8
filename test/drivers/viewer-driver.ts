import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FLIP_DURATION_MS } from '../../src/use-cases/playback/viewer-session';
import { advanceTime, getText } from './app-driver';

export interface Touch {
  id: number;
  x: number;
  y: number;
}

const HANDLER_NAMES = {
  down: 'onTouchesDown',
  move: 'onTouchesMove',
  up: 'onTouchesUp',
  cancel: 'onTouchesCancelled',
} as const;

const STATE_MANAGER = { end: () => undefined };

/** Calls the card's gesture directly, because `fireGestureHandler` sends no touch events. */
export async function sendTouch(type: keyof typeof HANDLER_NAMES, touch: Touch) {
  const { handlers } = getByGestureTestId('card-gesture');
  await act(async () => {
    handlers[HANDLER_NAMES[type]]({ changedTouches: [touch] }, STATE_MANAGER);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Drags one finger across the card and lifts it. */
export async function dragCard(deltaX: number, deltaY = 0) {
  await sendTouch('down', { id: 0, x: 200, y: 300 });
  const end = { id: 0, x: 200 + deltaX, y: 300 + deltaY };
  await sendTouch('move', end);
  await sendTouch('up', end);
}

export async function tapCard() {
  // A touch within 100 ms of the previous one would be part of the same action.
  await advanceTime(101);
  await dragCard(0);
}

/** Swipes and waits for the flip to end. */
export async function swipeCard(direction: 'left' | 'right') {
  await dragCard(direction === 'left' ? -120 : 120);
  await advanceTime(FLIP_DURATION_MS);
}

export function getShownWord() {
  return getText('card-word');
}

/** Returns the words of the next `cardCount` cards, the current one included. */
export async function collectWords(cardCount: number) {
  const words = [getShownWord()];
  while (words.length < cardCount) {
    await swipeCard('left');
    words.push(getShownWord());
  }
  return words;
}

export async function swipeToWord(word: string) {
  const firstWord = getShownWord();
  while (getShownWord() !== word) {
    await swipeCard('left');
    if (getShownWord() === firstWord) throw new Error(`The deck has no card "${word}"`);
  }
}

export function hasRecordingIndicator() {
  return screen.queryByTestId('recording-indicator') !== null;
}

export function getShownPhotoUri(): string {
  return screen.getByTestId('card-photo').props.source[0].uri;
}
