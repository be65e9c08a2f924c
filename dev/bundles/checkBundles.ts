import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findBundleViolations, listLargestPackages, MEGABYTE, type Bundle } from './bundleRules';

const PLATFORMS = ['ios', 'android'];
const LISTED_PACKAGE_COUNT = 10;

/** Metro caches the inlined server URL under TMPDIR, and a real build must not reuse this check's example. */
const CACHE_DIRECTORY = join(tmpdir(), 'warmside-bundle-check');

function exportBundles(outputDirectory: string): void {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_SERVER_URL: 'https://warmside.example',
        TMPDIR: CACHE_DIRECTORY,
      },
    },
  );
}

function readBundle(outputDirectory: string, platform: string): Bundle {
  const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources, sourcesContent } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { platform, byteCount: statSync(bundlePath).size, sources, sourcesContent };
}

function printBundle(bundle: Bundle): void {
  const megabytes = (bundle.byteCount / MEGABYTE).toFixed(2);
  console.log(`${bundle.platform}: ${megabytes} MB of Hermes bytecode from ${bundle.sources.length} sources`);
  for (const { name, characterCount } of listLargestPackages(bundle).slice(0, LISTED_PACKAGE_COUNT)) {
    console.log(`  ${String(Math.round(characterCount / 1000)).padStart(5)} kB of source  ${name}`);
  }
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'warmside-bundles-'));
try {
  console.log('Exporting the production bundles, which takes a few minutes…');
  exportBundles(outputDirectory);
  const bundles = PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  bundles.forEach(printBundle);
  const violations = bundles.flatMap(findBundleViolations);
  violations.forEach((violation) => console.error(violation));
  process.exitCode = violations.length === 0 ? 0 : 1;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
