import { findViolations, formatMegabytes, listFonts } from './find-violations';
import { PLATFORMS, readExport } from './read-export';

const exportDirectory = process.argv[2] ?? 'dist';

for (const platform of PLATFORMS) {
  const platformExport = readExport(exportDirectory, platform);
  console.log(platform);
  console.log(`  Hermes bytecode  ${formatMegabytes(platformExport.bytecodeBytes)}`);
  console.log(`  Export           ${formatMegabytes(platformExport.totalBytes)}`);
  console.log(`  Assets           ${platformExport.assetCount}`);
  console.log(`  Fonts            ${listFonts(platformExport).join(', ')}`);

  for (const violation of findViolations(platformExport)) {
    console.error(`  FAIL: ${violation}`);
    process.exitCode = 1;
  }
}
