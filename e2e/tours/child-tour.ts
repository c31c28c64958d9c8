import { runWithFault } from '../support/browser-faults';
import { getDeckTitle, type Tour } from './tour';

export const childTour: Tour = async (app, inspect) => {
  const { error, gate, home } = app.messages;
  await app.launch();
  await inspect('home');

  for (const [deckId, swipes] of [
    ['alphabets', ['left']],
    ['numbers', ['left', 'left', 'left', 'left']],
    ['colors', ['right']],
    ['shapes', []],
    ['food', []],
    ['things', []],
    ['dictionary', []],
  ] as const) {
    await app.press(getDeckTitle(app, deckId));
    for (const direction of swipes) await app.swipe(direction);
    await inspect(`viewer-${deckId}`);
    await app.goBack();
  }

  await runWithFault(app.page, 'renderError', async () => {
    await app.press(getDeckTitle(app, 'alphabets'));
    await app.getButton(error.goHome).waitFor();
  });
  await inspect('error');
  await app.press(error.goHome);

  await app.press(home.parentSettings);
  await app.press('2');
  await inspect('gate');
  await app.press(gate.confirm);
  for (let count = 0; count < 2; count += 1) {
    await app.press(home.parentSettings);
    await app.answerGate('1');
  }
  await app.press(home.parentSettings);
  await inspect('gate-lockout');
};
