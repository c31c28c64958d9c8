import { availableParallelism } from 'node:os';
import path from 'node:path';

import { buildOutputs, removeStaleFiles } from './build-outputs';
import { generateFiles } from './generate/generate-files';
import { loadContent } from './load-content';
import { PROJECT_ROOT } from './paths';
import { planOutputs } from './plan-outputs';
import { runCommand } from './run-command';
import { writeFileAtomically } from './write-file-atomically';

runCommand(async () => {
  const content = loadContent();
  const outputs = planOutputs(content);
  const builtCount = await buildOutputs(outputs, {
    rootDirectory: PROJECT_ROOT,
    concurrency: Math.ceil(availableParallelism() / 2),
    reportProgress: console.log,
  });

  // In this order the catalog never imports a missing file, even after a failed build.
  for (const [filePath, text] of Object.entries(await generateFiles(content))) {
    await writeFileAtomically(path.join(PROJECT_ROOT, filePath), text);
  }
  const removedCount = await removeStaleFiles(outputs, PROJECT_ROOT);

  console.log(
    `${content.cards.length} cards: ${builtCount} files built, ` +
      `${outputs.length - builtCount} up to date, ${removedCount} removed`,
  );
});
