import sharp from 'sharp';
import type { PreviewDriver } from '../support/preview-driver';
import { getDeckTitle, matchLabel, type Tour } from './tour';

/** The longest word that a custom card accepts. */
const LONG_WORD = 'Mr. Whiskers, the family kitty';

/** A landscape photo, as a parent's camera takes it. */
function createPhoto() {
  return sharp('assets/covers/animals.webp').resize(1200, 900).jpeg().toBuffer();
}

async function openCard(app: PreviewDriver, word: string) {
  await app.page.getByRole('searchbox').fill(word);
  await app.press(matchLabel(word));
}

export const cardsTour: Tour = async (app, inspect) => {
  const { card, cards, problems } = app.messages;
  const isEnglish = app.language === 'en';
  const hiddenNumbers = [2, 3, 4, 5, 6, 7, 8, 9, 10].map((value) => `number-${value}`);
  await app.launch({}, { hiddenCardIds: ['cat', ...hiddenNumbers], 'customCard:custom-1': {} });
  await app.openSettings();
  await app.press(cards.title);
  await inspect('cards-hidden-and-damaged');
  await app.page.getByRole('searchbox').fill('ca');
  await inspect('cards-search');
  await app.page.getByRole('searchbox').fill('zzz');
  await inspect('cards-no-results');

  await openCard(app, isEnglish ? 'one' : 'uno');
  await app.page.getByRole('switch', { name: card.hide }).click();
  await app.page.getByText(problems.lastVisibleCard).waitFor();
  await inspect('card-last-visible');
  await app.goBack();

  await openCard(app, isEnglish ? 'cat' : 'gato');
  await inspect('card');
  await app.pickPhoto(card.useOwnPhoto, await createPhoto());
  await app.getButton(card.changePhoto).waitFor();
  await inspect('card-photo-override');
  await app.press(card.restorePhoto);
  await inspect('card-confirm-restore');
};

export const customCardTour: Tour = async (app, inspect) => {
  const { page } = app;
  const { card, cardForm, cards, common, problems, recorder, settings, viewer } = app.messages;
  const wordField = page.getByLabel(cardForm.wordLabels[app.language]);
  await app.launch();
  await app.openSettings();
  await app.press(cardForm.addTitle);
  await inspect('add-card');
  await app.press(cardForm.submit);
  await inspect('add-card-errors');
  await wordField.fill(`${LONG_WORD}!`);
  await app.pickPhoto(cardForm.choosePhoto, Buffer.from('not an image'));
  await page.getByText(problems.photoUnreadable).waitFor();
  await inspect('add-card-bad-input');

  await wordField.fill(LONG_WORD);
  await app.selectOption(getDeckTitle(app, 'animals'));
  await app.pickPhoto(cardForm.choosePhoto, await createPhoto());
  await app.getButton(card.changePhoto).waitFor();
  await app.press(viewer.record);
  await app.recordVoice(1500);
  await inspect('add-card-recorder');
  await app.press(new RegExp(`^(${recorder.useRecording}|${recorder.saveAnyway})$`));
  await inspect('add-card-filled');
  await app.press(cardForm.submit);
  await page.getByText(cardForm.addedBody).waitFor();
  await inspect('add-card-done');

  await app.goBack(2);
  await app.press(getDeckTitle(app, 'animals'));
  await inspect('viewer-custom-card');
  await app.goBack();
  await app.openSettings();
  await app.press(cards.title);
  await inspect('cards');
  await app.press(matchLabel(LONG_WORD));
  await inspect('card-custom');
  await app.press(card.edit);
  await wordField.fill('Whiskers');
  await inspect('edit-card');
  await app.goBack();
  await inspect('edit-card-confirm-discard');
  await app.pressInDialog(app.messages.discard.confirmLabel);
  await app.press(card.delete);
  await inspect('card-confirm-delete');
  await app.pressInDialog(common.cancel);

  await app.goBack(2);
  await app.press(settings.deleteAll);
  await app.pressInDialog(common.delete);
  await app.press(cards.title);
  await inspect('cards-needs-voice');
  await app.press(matchLabel(LONG_WORD));
  await inspect('card-needs-voice');
};
