import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { runProgram } from '../run-program';
import { runApt } from './run-apt';
import type { SourcePackage } from './source-package';

/** Matches a binary package, an npm tarball, or the upstream tarball of a source package. */
const ARCHIVE_PATTERN = /\.deb$|\.tgz$|(?<!\.debian|\.orig-[\w-]+)\.tar\.\w+$/;

async function downloadArchive(sourcePackage: SourcePackage, cwd: string): Promise<string> {
  const { registry, name, version, suite } = sourcePackage;
  if (registry === 'npm') {
    await runProgram('npm', ['pack', '--ignore-scripts', `${name}@${version}`], { cwd });
  } else if (registry === 'debian') {
    await runApt({ suite, type: 'deb', args: ['download', `${name}=${version}`] }, cwd);
  } else {
    const args = ['source', '--download-only', '--only-source', `${name}=${version}`];
    await runApt({ suite, type: 'deb-src', args }, cwd);
  }
  const fileName = (await readdir(cwd)).find((candidate) => ARCHIVE_PATTERN.test(candidate));
  if (fileName === undefined) throw new Error(`package "${name}" ${version} has no archive`);
  return path.join(cwd, fileName);
}

/** Downloads and unpacks the package under `workDirectory`, and returns the unpacked directory. */
export async function downloadPackage(
  sourcePackage: SourcePackage,
  workDirectory: string,
): Promise<string> {
  const archiveDirectory = path.join(workDirectory, 'archive');
  const outputDirectory = path.join(workDirectory, 'unpacked');
  await Promise.all([mkdir(archiveDirectory), mkdir(outputDirectory)]);

  const archivePath = await downloadArchive(sourcePackage, archiveDirectory);
  if (archivePath.endsWith('.deb'))
    await runProgram('dpkg-deb', ['-x', archivePath, outputDirectory]);
  else await runProgram('tar', ['-xf', archivePath, '-C', outputDirectory, '--strip-components=1']);
  return outputDirectory;
}
