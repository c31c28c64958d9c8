import { advanceTime, getText, pressButton, typeText } from './app-driver';
import { solveGateQuestion } from './gate-answer';

export async function answerGate(answer: string) {
  for (const digit of answer) await pressButton(digit);
  await pressButton(/^Confirm/);
}

export async function passGate() {
  await answerGate(solveGateQuestion(getText('gate-question')));
}

export async function openSettings() {
  await pressButton(/^(Parent settings|Ajustes para padres)$/);
  await passGate();
}

export async function goBack(screenCount = 1) {
  for (let count = 0; count < screenCount; count += 1) await pressButton(/^(Back|Atrás)$/);
}

export async function recordVoice(durationMs: number) {
  await pressButton('Record');
  await advanceTime(durationMs);
  await pressButton('Stop');
}

export async function openCards() {
  await openSettings();
  await pressButton('Cards');
}

/** Goes from Home to the details of the card with `word`. */
export async function openCard(word: string) {
  await openCards();
  await typeText('Search in English or Spanish', word);
  await pressButton(new RegExp(`^${word}(,|$)`));
}
