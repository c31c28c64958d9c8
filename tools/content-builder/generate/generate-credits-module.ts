import type { Credit } from '../../../src/domain/credit';
import { readLicenseName } from '../licenses';
import { formatArray, GENERATED_HEADER } from './format-module';

/** Returns the text of src/data/generated/credits.ts, with the licenses that `credits` name. */
export function generateCreditsModule(credits: Credit[]): string {
  const licenseIds = [...new Set(credits.map(({ licenseId }) => licenseId))].sort();
  const getIdentifier = (id: string): string => `license_${id.replace(/\W/g, '_')}`;
  const licenses = licenseIds.map(
    (id) =>
      `{ id: "${id}", name: ${JSON.stringify(readLicenseName(id))}, textAsset: ${getIdentifier(id)} }`,
  );
  const creditRecords = credits.map((credit) => JSON.stringify(credit));
  return [
    GENERATED_HEADER,
    ...licenseIds.map(
      (id) => `import ${getIdentifier(id)} from '../../../content/licenses/${id}.txt';`,
    ),
    "import type { Credit, License } from '../../domain/credit';\n",
    `export const CREDITS: readonly Credit[] = ${formatArray(creditRecords)};\n`,
    `export const LICENSES: readonly License[] = ${formatArray(licenses)};\n`,
  ].join('\n');
}
