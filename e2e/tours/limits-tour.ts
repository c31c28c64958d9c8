import { MAX_CUSTOM_CARD_COUNT } from '../../src/domain/custom-card';
import { RELOCK_AFTER_MS } from '../../src/domain/parental-gate';
import { getDeckTitle, matchLabel, type Tour } from './tour';

const PHOTO_PATH = 'assets/covers/animals.webp';

function createCustomCardRecords() {
  const entries = Array.from({ length: MAX_CUSTOM_CARD_COUNT }, (_, index) => {
    const id = `custom-${index}`;
    const photo = { path: `photos/${id}.1.webp`, width: 900, height: 1200 };
    const createdAt = new Date(index).toISOString();
    return [`customCard:${id}`, { id, deckId: 'things', wordEn: id, wordEs: '', photo, createdAt }];
  });
  return Object.fromEntries(entries);
}

export const limitsTour: Tour = async (app, inspect) => {
  const { page } = app;
  const { about, cardForm, common, discard, problems, recordDeck, recorder } = app.messages;
  const hiddenCardIds = [2, 3, 4, 5, 6, 7, 8, 9, 10].map((value) => `number-${value}`);
  const choosePhoto = async (delayMs: number) => {
    const fileChooser = page.waitForEvent('filechooser');
    await app.press(cardForm.choosePhoto);
    await page.clock.setSystemTime(Date.now() + delayMs);
    await (await fileChooser).setFiles(PHOTO_PATH);
  };
  await app.launch({}, { hiddenCardIds });
  await app.openSettings();

  await app.press(recordDeck.title);
  await app.press(matchLabel(getDeckTitle(app, 'numbers')));
  await app.recordVoice(1200);
  await app.press(common.done);
  await inspect('record-deck-confirm-discard');
  await app.pressInDialog(common.cancel);
  await app.press(new RegExp(`^(${recorder.saveAndNext}|${recorder.saveAnyway})$`));
  await page.getByText(recordDeck.completeTitle).waitFor();
  await inspect('record-deck-complete');
  await app.goBack(2);

  await page.route('**/*.txt', (route) => route.abort());
  await app.press(about.title);
  await app.press(/Open Font/);
  await page.getByText(about.licenseUnreadable).waitFor();
  await inspect('about-license-unreadable');
  await app.goBack(2);

  await app.press(cardForm.addTitle);
  await choosePhoto(RELOCK_AFTER_MS + 1000);
  await page.getByText(problems.photoPickExpired).waitFor();
  await inspect('add-card-pick-expired');
  await choosePhoto(0);
  await app.press(cardForm.clear);
  await page.getByText(discard.title).waitFor();
  await inspect('add-card-confirm-clear');

  await app.launch({}, createCustomCardRecords());
  await app.openSettings();
  await app.press(cardForm.addTitle);
  await page.getByText(problems.customCardLimit).waitFor();
  await inspect('add-card-limit');
};
