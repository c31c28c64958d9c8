import type { Credit } from '../../../src/domain/credit';
import { readLicense } from '../licenses';
import { formatArray, GENERATED_HEADER } from './format-module';

/** Returns the text of src/data/generated/credits.ts, with the licenses that `credits` name. */
export function generateCreditsModule(credits: Credit[]): string {
  const licenses = [...new Set(credits.map(({ licenseId }) => licenseId))].sort().map(readLicense);
  const formatRecords = (records: object[]): string =>
    formatArray(records.map((record) => JSON.stringify(record)));
  return [
    GENERATED_HEADER,
    "import type { Credit, License } from '../../domain/credit';\n",
    `export const CREDITS: readonly Credit[] = ${formatRecords(credits)};\n`,
    `export const LICENSES: readonly License[] = ${formatRecords(licenses)};\n`,
  ].join('\n');
}
