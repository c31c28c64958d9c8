import { existsSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import pMap from 'p-map';

import { checkAudioFile } from './audio/check-audio-file';
import { generateFiles } from './generate/generate-files';
import { listBuiltFiles } from './list-built-files';
import { type Content, loadContent } from './load-content';
import { isUpToDate, type Manifest, readManifest } from './manifest';
import { PROJECT_ROOT } from './paths';
import { type Output, planOutputs } from './plan-outputs';
import { runCommand } from './run-command';
import { runProgram } from './run-program';
import { calculateFigures, measureMegabytes } from './verification/calculate-figures';
import { checkPhotoFile } from './verification/check-photo-file';

const MAX_MEDIA_MEGABYTES = 35;
const OUT_OF_DATE = 'is missing or out of date: run `npm run content:build`';

async function checkOutput(output: Output, manifest: Manifest): Promise<string[]> {
  const filePath = path.join(PROJECT_ROOT, output.path);
  const problems =
    output.kind === 'photo'
      ? await checkPhotoFile(filePath, manifest[output.path]?.enlargement)
      : await checkAudioFile(filePath, output.kind);
  if (!isUpToDate(output, manifest, PROJECT_ROOT)) problems.push(OUT_OF_DATE);
  return problems.map((problem) => `${output.label}: ${output.path} ${problem}`);
}

async function checkGeneratedFiles(content: Content): Promise<string[]> {
  return Object.entries(await generateFiles(content)).flatMap(([file, expectedText]) => {
    const filePath = path.join(PROJECT_ROOT, file);
    const text = existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
    return text.replaceAll('\r\n', '\n') === expectedText ? [] : [`${file} ${OUT_OF_DATE}`];
  });
}

function checkOutputDirectories(outputs: Output[]): string[] {
  const plannedPaths = new Set(outputs.map((output) => output.path));
  const problems = listBuiltFiles(PROJECT_ROOT)
    .filter((file) => !plannedPaths.has(file))
    .map((file) => `${file} is unused: run \`npm run content:build\``);
  const megabytes = measureMegabytes();
  if (megabytes > MAX_MEDIA_MEGABYTES) {
    problems.push(`Media size ${megabytes} MB exceeds ${MAX_MEDIA_MEGABYTES} MB`);
  }
  return problems;
}

runCommand(async () => {
  // Reports a missing ffmpeg once instead of once for each clip.
  await runProgram('ffmpeg', ['-version']);
  const content = loadContent();
  const outputs = planOutputs(content);
  const manifest = readManifest(PROJECT_ROOT);

  console.log(`Checking ${outputs.length} media files`);
  const outputProblems = await pMap(outputs, (output) => checkOutput(output, manifest), {
    concurrency: availableParallelism(),
  });
  const problems = [
    ...outputProblems.flat(),
    ...(await checkGeneratedFiles(content)),
    ...checkOutputDirectories(outputs),
  ];

  for (const [name, value] of Object.entries(calculateFigures(content, manifest))) {
    console.log(`${String(value).padStart(7)}  ${name}`);
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log(`All ${outputs.length} media files pass`);
});
