import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Bundle } from './bundleRules';

const PLATFORMS = ['ios', 'android'];

/** Metro caches the inlined server URL under TMPDIR, and a real build must not reuse this check's example. */
const CACHE_DIRECTORY = join(tmpdir(), 'warmside-bundle-check');

/** Exports the production bundle of each platform into a temporary directory, which takes minutes. */
export function exportBundles(): Bundle[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'warmside-bundles-'));
  try {
    runExpoExport(outputDirectory);
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function runExpoExport(outputDirectory: string): void {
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
        PRIVACY_POLICY_URL: 'https://warmside.example/privacy',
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
