import type { Content } from '../load-content';
import { collectCredits } from './collect-credits';
import { generateCatalog } from './generate-catalog';
import { generateCreditsModule } from './generate-credits-module';
import { CREDITS_PAGE_PATH, generateCreditsPage } from './generate-credits-page';

/** Returns the text of each generated file, keyed by its project-relative path. */
export async function generateFiles(content: Content): Promise<Record<string, string>> {
  const credits = collectCredits(content);
  return {
    'src/data/generated/catalog.ts': generateCatalog(content),
    'src/data/generated/credits.ts': generateCreditsModule(credits),
    [CREDITS_PAGE_PATH]: await generateCreditsPage(credits),
  };
}
