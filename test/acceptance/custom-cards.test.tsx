import { screen } from '@testing-library/react-native';
import {
  findButton,
  getButton,
  launchApp,
  pressButton,
  pressDialogButton,
  relaunchApp,
  selectOption,
  typeText,
} from '../drivers/app-driver';
import { goBack, openCard, openCards, openSettings, recordVoice } from '../drivers/parent-driver';
import { getShownPhotoUri, getShownWord } from '../drivers/viewer-driver';
import { FakeDevice } from '../fakes/fake-device';

async function openForm(device = new FakeDevice()) {
  await launchApp(device);
  await openSettings();
  await pressButton('Add a card');
  return device;
}

async function fillForm(word: string, device = new FakeDevice()) {
  await openForm(device);
  await typeText('Word in English', word);
  await pressButton('Choose a photo');
  await pressButton('Record your voice');
  await recordVoice(1000);
  await pressButton('Use this recording');
  return device;
}

async function addCard(word: string) {
  const device = await fillForm(word);
  await pressButton('Add card');
  return device;
}

describe('adding a card', () => {
  it('puts it first in its deck, with its photo and voice, after a restart', async () => {
    const { audio, disk } = await relaunchApp(await addCard('Grandma'));
    await pressButton('Things');
    expect(getShownWord()).toBe('Grandma');
    expect(String(disk.readUri(getShownPhotoUri()))).toBe('pick-1');
    expect(audio.takePlayedClips()).toEqual(['capture-1']);
  });

  it('sorts it into the Dictionary', async () => {
    await addCard('Aaron');
    await goBack(2);
    await pressButton('Dictionary');
    expect(getShownWord()).toBe('Aaron');
  });

  it('shows its only word in the other language too', async () => {
    const device = await addCard('Grandma');
    await relaunchApp(device.storeSettings({ language: 'es' }));
    await pressButton('Cosas');
    expect(getShownWord()).toBe('Grandma');
  });

  it('keeps accents, emoji, quotes and slashes as text, and out of file names', async () => {
    const word = '../Tía "Ñata" 👵🏽';
    const { disk } = await relaunchApp(await addCard(`  ${word} `));
    await pressButton('Things');
    expect(getShownWord()).toBe(word);
    expect(disk.listPaths()).toEqual([
      expect.stringMatching(/^photos\/custom-\w+\.\w+\.webp$/),
      expect.stringMatching(/^recordings\/custom-\w+\.m4a$/),
    ]);
  });

  it('removes the temporary files', async () => {
    const { disk } = await addCard('Grandma');
    expect(disk.temporaryFiles.size).toBe(0);
  });

  it('fills both words from a suggestion', async () => {
    await openForm();
    await selectOption('Grandma');
    expect(screen.getByLabelText('Word in English')).toHaveDisplayValue('Grandma');
    expect(screen.getByLabelText('Word in Spanish')).toHaveDisplayValue('abuela');
  });

  it('does not let a suggestion overwrite a typed word', async () => {
    await openForm();
    await typeText('Word in English', 'Auntie Rosa');
    await selectOption('Grandma');
    expect(screen.getByLabelText('Word in English')).toHaveDisplayValue('Auntie Rosa');
  });

  it('keeps the entered word when the parent leaves the form and returns', async () => {
    await fillForm('Grandma');
    await goBack();
    await pressButton('Add a card');
    expect(screen.getByLabelText('Word in English')).toHaveDisplayValue('Grandma');
    expect(getButton('Record again')).toBeOnTheScreen();
  });
});

describe('invalid input', () => {
  it.each([
    ['   ', 'Type the word for this card.'],
    ['a'.repeat(31), 'Use 30 characters or fewer.'],
  ])('rejects the word "%s"', async (word, expectedMessage) => {
    const { disk } = await addCard(word);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(disk.values.size).toBe(0);
  });

  it('asks for a missing photo, then for a missing voice', async () => {
    await openForm();
    await selectOption('Grandma');
    await pressButton('Add card');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a photo for the card.');
    await pressButton('Choose a photo');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Record the word/);
  });

  it('refuses a 501st card', async () => {
    const device = new FakeDevice();
    for (let index = 0; index < 500; index += 1) device.storeCustomCard(`word${index}`);
    await fillForm('Grandma', device);
    await pressButton('Add card');
    expect(screen.getByRole('alert')).toHaveTextContent(/^You have 500 cards of your own/);
    expect(device.disk.listPaths()).toHaveLength(1000);
  });

  it('keeps the form through a full disk, and saves it once there is space', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { disk } = await fillForm('Grandma');
    disk.isFull = true;
    await pressButton('Add card');
    expect(screen.getByRole('alert')).toHaveTextContent('Not enough space to save');
    disk.isFull = false;
    await pressButton('Add card');
    expect(screen.getByText('“Grandma” is ready')).toBeOnTheScreen();
  });

  it('keeps the previous photo when the next image is unreadable', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { disk, photoPicker } = await fillForm('Grandma');
    photoPicker.outcome = 'unreadable';
    await pressButton('Change photo');
    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be opened/);
    expect(String(disk.readUri(getShownPhotoUri()))).toBe('pick-1');
  });
});

describe('an existing card', () => {
  async function openGrandma() {
    const device = await launchApp(new FakeDevice().storeCustomCard('Grandma'));
    await openCard('Grandma');
    return device;
  }

  it('takes a new word and deck', async () => {
    const device = await openGrandma();
    await pressButton('Edit word and deck');
    await typeText('Word in English', 'Nana');
    await selectOption('Food');
    await pressButton('Save');
    expect(getButton('Hear it')).toBeOnTheScreen();
    await relaunchApp(device);
    await pressButton('Food');
    expect(getShownWord()).toBe('Nana');
  });

  it('asks before an edit is discarded', async () => {
    await openGrandma();
    await pressButton('Edit word and deck');
    await typeText('Word in English', 'Nana');
    await goBack();
    await pressDialogButton('Discard');
    expect(screen.getByText('Grandma')).toBeOnTheScreen();
  });

  it('is deleted with its files after a confirmation', async () => {
    const { disk } = await openGrandma();
    await pressButton('Delete this card');
    await pressDialogButton('Delete');
    expect(screen.getByText('No card has that word')).toBeOnTheScreen();
    expect(findButton(/^Grandma/)).toBeNull();
    expect(disk.listPaths()).toEqual([]);
  });

  it('warns that it will be silent before its recording is deleted', async () => {
    await openGrandma();
    await pressButton('Record again');
    await pressButton('Delete');
    expect(screen.getByText(/^1 card will be silent/)).toBeOnTheScreen();
  });

  it('is counted in Delete all, and then marked as needing a voice', async () => {
    const device = new FakeDevice().storeRecording('dog');
    await launchApp(device.storeCustomCard('Rex', { deckId: 'animals' }).storeCustomCard('Ana'));
    await openSettings();
    await pressButton('Delete all recordings');
    expect(screen.getByText(/2 of your own cards will be silent/)).toBeOnTheScreen();
    await pressDialogButton('Delete');
    await pressButton('Cards');
    expect(getButton('Rex, Your card, Needs a voice')).toBeOnTheScreen();
  });

  it('is reported when its record is damaged', async () => {
    const device = new FakeDevice().storeCustomCard('Grandma');
    device.disk.values.set('customCard:custom-grandma', '{"id":');
    await launchApp(device);
    await openCards();
    expect(screen.getByText(/^1 of your own cards couldn’t be opened/)).toBeOnTheScreen();
  });
});
