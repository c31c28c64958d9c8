import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { FIXED_DECK_IDS } from '../../src/domain/deck';
import { deckColors } from '../../src/theme/deck-colors';
import { type CardPhoto, listCardPhotos } from './card-photos';
import { describeCardField, getErrorMessage } from './error-message';
import { loadCards, loadDeck } from './load-deck';
import { CACHE_DIRECTORY } from './paths';
import { runCommand } from './run-command';
import { drawSheet, type SheetCell } from './sheets/draw-sheet';
import { renderPreview } from './sheets/render-preview';
import { writeFileAtomically } from './write-file-atomically';

const ROW_COUNT = 3;

const positiveInteger = z.coerce.number().int().positive();
const optionsSchema = z.object({
  deck: z.enum(FIXED_DECK_IDS).optional(),
  cards: z.string().optional(),
  from: positiveInteger.default(1),
  to: positiveInteger.optional(),
  columns: positiveInteger.default(6),
  out: z.string().optional(),
  'no-words': z.boolean().default(false),
});

type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      deck: text,
      cards: text,
      from: text,
      to: text,
      columns: text,
      out: text,
      'no-words': { type: 'boolean' },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

async function createCell(
  { card, photo, hintWord, language }: CardPhoto,
  position: number,
  hideWords: boolean,
): Promise<SheetCell> {
  const imagePath = await renderPreview({
    photo,
    tint: deckColors[card.deckId].tint,
    usage: 'card',
  });
  if (hideWords) return { imagePath, title: String(position), subtitle: '' };
  const subtitle = hintWord === undefined ? card.wordEs : `${hintWord} (${String(language)})`;
  return { imagePath, title: `${position} ${card.wordEn}`, subtitle };
}

async function createCells(options: Options): Promise<SheetCell[]> {
  const cards = options.deck ? loadDeck(options.deck) : loadCards();
  const selectedIds = options.cards?.split(',');
  const selectedCards = cards
    .slice(options.from - 1, options.to)
    .filter((card) => selectedIds?.includes(card.id) ?? true);
  const cardPhotos = selectedCards.flatMap((card) =>
    listCardPhotos(card, (cardId) => loadCards().find(({ id }) => id === cardId)),
  );

  const cells: SheetCell[] = [];
  for (const cardPhoto of cardPhotos) {
    const { card, field } = cardPhoto;
    try {
      cells.push(await createCell(cardPhoto, cards.indexOf(card) + 1, options['no-words']));
    } catch (error) {
      console.error(`${describeCardField(card.id, field)}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
  return cells;
}

runCommand(async () => {
  const options = parseOptions();
  const cells = await createCells(options);
  if (cells.length === 0) throw new Error('No photo matches the options');

  const name = options.out ?? `${options.deck ?? 'all'}${options['no-words'] ? '-no-words' : ''}`;
  const pageSize = options.columns * ROW_COUNT;
  for (let page = 0; page * pageSize < cells.length; page += 1) {
    const fileName = `${name}-${String(page + 1).padStart(2, '0')}.jpg`;
    const sheetPath = path.join(CACHE_DIRECTORY, 'sheets', fileName);
    const pageCells = cells.slice(page * pageSize, (page + 1) * pageSize);
    await writeFileAtomically(sheetPath, await drawSheet(pageCells, options.columns));
    console.log(sheetPath);
  }
});
