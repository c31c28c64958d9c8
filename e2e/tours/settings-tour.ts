import { runWithFault } from '../support/browser-faults';
import { getDeckTitle, matchLabel, type Tour } from './tour';

export const settingsTour: Tour = async (app, inspect) => {
  const { page } = app;
  const { about, problems, settings } = app.messages;
  await app.launch({ autoForward: true });
  await runWithFault(page, 'microphoneMissing', async () => {
    await app.openSettings();
    await page.getByText(settings.noMicrophoneHint).scrollIntoViewIfNeeded();
  });
  await inspect('settings-no-microphone');

  await app.press(about.title);
  await inspect('about');
  await app.press(about.credits);
  await inspect('about-credits');
  await app.goBack();
  await app.press(/Open Font/);
  await inspect('about-license');
  await app.goBack(2);
  await inspect('settings-end');

  await page.getByText(settings.language).scrollIntoViewIfNeeded();
  await inspect('settings');
  await runWithFault(page, 'writeFailure', async () => {
    await page.getByRole('switch', { name: settings.voice, exact: true }).click();
    await page.getByText(problems.saveFailed).waitFor();
  });
  await inspect('settings-write-failure');
};

export const recordingsTour: Tour = async (app, inspect) => {
  const { common, recordDeck, recorder, recordings, settings } = app.messages;
  await app.launch();
  await app.openSettings();
  await app.press(recordings.title);
  await inspect('recordings-empty');
  await app.press(recordDeck.title);
  await app.press(matchLabel(getDeckTitle(app, 'numbers')));

  for (let count = 0; count < 3; count += 1) {
    await app.recordVoice(1200);
    if (count === 2) await inspect('record-deck');
    await app.press(new RegExp(`^(${recorder.saveAndNext}|${recorder.saveAnyway})$`));
    await app.page.getByText(common.formatPosition(count + 2, 10)).waitFor();
  }
  for (let count = 0; count < 7; count += 1) await app.press(recordDeck.skip);
  await inspect('record-deck-end');
  await app.press(common.done);
  await inspect('record-deck-picker');

  await app.goBack();
  await inspect('recordings');
  await app
    .getButton(new RegExp(`^${common.delete} `))
    .first()
    .click();
  await inspect('recordings-confirm-delete');
  await app.pressInDialog(common.cancel);
  await app.goBack();
  await app.press(settings.deleteAll);
  await inspect('settings-confirm-delete-all');
};
