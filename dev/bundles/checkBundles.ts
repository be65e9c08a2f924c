import { findBundleViolations, formatMegabytes, listLargestPackages, type Bundle } from './bundleRules';
import { exportBundles } from './exportBundles';

const LISTED_PACKAGE_COUNT = 10;

function printBundle(bundle: Bundle): void {
  const size = formatMegabytes(bundle.byteCount);
  console.log(`${bundle.platform}: ${size} of Hermes bytecode from ${bundle.sources.length} sources`);
  for (const { name, characterCount } of listLargestPackages(bundle).slice(0, LISTED_PACKAGE_COUNT)) {
    console.log(`  ${String(Math.round(characterCount / 1000)).padStart(5)} kB of source  ${name}`);
  }
}

console.log('Exporting the production bundles, which takes a few minutes…');
const bundles = exportBundles();
bundles.forEach(printBundle);
const violations = bundles.flatMap(findBundleViolations);
violations.forEach((violation) => console.error(violation));
process.exitCode = violations.length === 0 ? 0 : 1;
