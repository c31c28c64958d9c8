import type { Credit } from '../../../src/domain/credit';
import { VOICE_CREDITS } from '../audio/voice-credits';
import type { CardPhoto } from '../card-photos';
import { type Content, getSoundId } from '../load-content';
import type { Source } from '../sources/source';
import { FONT_CREDITS } from './font-credits';

type Title = Pick<Credit, 'titleEn' | 'titleEs'>;

interface CreditedSource extends Source {
  license?: string | undefined;
  author?: string | null | undefined;
  sourceUrl?: string | undefined;
}

/** A source without a license is the project's own work and needs no credit. */
function createCredits(kind: Credit['kind'], title: Title, source: CreditedSource): Credit[] {
  if (source.license === undefined) return [];
  return [
    {
      kind,
      titleEn: title.titleEn,
      titleEs: title.titleEs,
      author: source.author ?? null,
      licenseId: source.license,
      packageName: source.package ?? 'lorito',
      path: source.path,
      sourceUrl: source.sourceUrl ?? null,
    },
  ];
}

function createPhotoCredits({ card, photo, hintWord }: CardPhoto): Credit[] {
  const suffix = hintWord === undefined ? '' : ` (${hintWord})`;
  const title = { titleEn: card.wordEn + suffix, titleEs: card.wordEs + suffix };
  return createCredits('photo', title, photo);
}

function createSoundCredits({ cards, sounds }: Content): Credit[] {
  return [...sounds].flatMap(([soundId, entry]) => {
    if (!('source' in entry)) return [];
    const card = cards.find((candidate) => getSoundId(candidate) === soundId);
    const title = { titleEn: card?.wordEn ?? soundId, titleEs: card?.wordEs ?? soundId };
    return createCredits('sound', title, entry.source);
  });
}

/** Returns one credit for each third-party file, however many cards use it. */
export function collectCredits(content: Content): Credit[] {
  const isReuse = ({ card }: CardPhoto): number =>
    Number(card.deckId === 'alphabets' || card.deckId === 'numbers');
  // A file takes the title of its first use, so the cards that name their subject come first.
  const cardPhotos = [...content.cardPhotos].sort((a, b) => isReuse(a) - isReuse(b));
  const credits = [
    ...cardPhotos.flatMap(createPhotoCredits),
    ...content.covers.flatMap(({ deck, photo }) => createCredits('photo', deck, photo)),
    ...createSoundCredits(content),
    ...VOICE_CREDITS,
    ...FONT_CREDITS,
  ];
  return credits.filter(
    (credit) =>
      credit ===
      credits.find(
        (other) => other.packageName === credit.packageName && other.path === credit.path,
      ),
  );
}
