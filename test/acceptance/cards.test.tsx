import { screen } from '@testing-library/react-native';
import { CARDS } from '../../src/data/generated/catalog';
import {
  advanceTime,
  findButton,
  getButton,
  launchApp,
  pressButton,
  pressDialogButton,
  relaunchApp,
  selectOption,
  toggleSwitch,
  typeText,
} from '../drivers/app-driver';
import { goBack, openCard, openCards, recordVoice } from '../drivers/parent-driver';
import { getShownPhotoUri, getShownWord } from '../drivers/viewer-driver';
import { FakeDevice } from '../fakes/fake-device';

const SEARCH_LABEL = 'Search in English or Spanish';

describe('the card grid', () => {
  it('shows the cards of the selected deck', async () => {
    await launchApp();
    await openCards();
    await selectOption('Numbers');
    expect(getButton('three')).toBeOnTheScreen();
    expect(findButton('dog')).toBeNull();
  });

  it('leaves Ñ out in English', async () => {
    await launchApp();
    await openCards();
    await selectOption('Alphabets');
    expect(screen.getByText('26 cards')).toBeOnTheScreen();
  });

  it.each(['lion', '  LEON ', 'león'])('finds a card by "%s"', async (query) => {
    await launchApp();
    await openCards();
    await typeText(SEARCH_LABEL, query);
    expect(getButton('lion')).toBeOnTheScreen();
  });

  it('offers to add a card when nothing matches', async () => {
    await launchApp();
    await openCards();
    await typeText(SEARCH_LABEL, 'zzz');
    expect(screen.getByText('No card has that word')).toBeOnTheScreen();
  });

  it('marks recorded, hidden and custom cards', async () => {
    const device = new FakeDevice()
      .storeRecording('dog')
      .storeJson('hiddenCardIds', ['cat'])
      .storeCustomCard('Rex', { deckId: 'animals' });
    await launchApp(device);
    await openCards();
    expect(getButton('dog, In your voice')).toBeOnTheScreen();
    expect(getButton('cat, Hidden')).toBeOnTheScreen();
    expect(getButton('Rex, Your card, In your voice')).toBeOnTheScreen();
  });

  it('plays the selected card', async () => {
    const { audio } = await launchApp();
    await openCard('dog');
    await pressButton('Hear it');
    expect(audio.takePlayedClips()).toEqual(['voices/en/dog']);
  });

  it('records the selected card', async () => {
    await launchApp();
    await openCard('dog');
    await pressButton('Record your voice');
    await recordVoice(1000);
    await pressButton('Save');
    await goBack();
    expect(getButton('dog, In your voice')).toBeOnTheScreen();
  });
});

describe('hiding a card', () => {
  async function hideDog(device = new FakeDevice()) {
    await launchApp(device);
    await openCard('dog');
    await toggleSwitch('Hide this card');
    return device;
  }

  it('removes it from its deck, also after a restart', async () => {
    await relaunchApp(await hideDog());
    await pressButton('Animals');
    expect(getShownWord()).toBe('cat');
  });

  it.each(['Dictionary', 'Shuffle'])('removes it from %s', async (deckTitle) => {
    await hideDog();
    await goBack(3);
    await pressButton(deckTitle);
    const wordCardCount = CARDS.filter((card) => !card.letter && !card.value).length;
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ max: wordCardCount - 1 });
  });

  it('keeps its recording', async () => {
    const { disk } = await hideDog(new FakeDevice().storeRecording('dog'));
    expect(disk.readJson('hiddenCardIds')).toEqual(['dog']);
    expect(disk.listPaths()).toEqual(['recordings/dog.m4a']);
  });

  it('refuses the last visible card of a deck and says why', async () => {
    const otherAnimals = CARDS.filter((card) => card.deckId === 'animals' && card.id !== 'dog');
    const hiddenCardIds = otherAnimals.map((card) => card.id);
    await hideDog(new FakeDevice().storeJson('hiddenCardIds', hiddenCardIds));
    expect(screen.getByText(/last card showing in its deck/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Hide this card' })).not.toBeChecked();
  });

  it('is undone by Show all', async () => {
    await hideDog();
    await goBack();
    await pressButton('Show all');
    await goBack(2);
    await pressButton('Animals');
    expect(getShownWord()).toBe('dog');
  });
});

describe('a photo override', () => {
  it('shows in the viewer after a restart', async () => {
    const device = await launchApp();
    await openCard('dog');
    await pressButton('Use our photo');
    await relaunchApp(device);
    await pressButton('Animals');
    expect(String(device.disk.readUri(getShownPhotoUri()))).toBe('pick-1');
  });

  it('replaces the previous override and its file', async () => {
    const { disk } = await launchApp(new FakeDevice().storePhotoOverride('dog'));
    await openCard('dog');
    await pressButton('Change photo');
    expect([...disk.files.values()].map(({ bytes }) => String(bytes))).toEqual(['pick-1']);
  });

  it('gives way to the original again', async () => {
    const { disk } = await launchApp(new FakeDevice().storePhotoOverride('dog'));
    await openCard('dog');
    await pressButton('Back to the original photo');
    await pressDialogButton('Remove');
    expect(getShownPhotoUri()).toBe('/assets/cards/dog.webp');
    expect(disk.listPaths()).toEqual([]);
  });

  it('is not offered for a number', async () => {
    await launchApp();
    await openCard('three');
    expect(findButton('Use our photo')).toBeNull();
  });

  it('changes nothing when the pick is cancelled', async () => {
    const { disk, photoPicker } = await launchApp();
    photoPicker.outcome = 'cancelled';
    await openCard('dog');
    await pressButton('Use our photo');
    expect(disk.values.size).toBe(0);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('ignores a pick from a picker that was left open for five minutes', async () => {
    const { disk, photoPicker } = await launchApp(new FakeDevice().storePhotoOverride('dog'));
    photoPicker.delayMs = 300_000;
    await openCard('dog');
    await pressButton('Change photo');
    await advanceTime(300_000);
    expect(String(disk.readUri(getShownPhotoUri()))).toBe('photo-dog');
  });

  it('reports an unreadable image', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { photoPicker } = await launchApp();
    photoPicker.outcome = 'unreadable';
    await openCard('dog');
    await pressButton('Use our photo');
    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be opened/);
  });
});
