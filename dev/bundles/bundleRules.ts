const MEGABYTE = 1_000_000;
export const MAX_BYTE_COUNT = 6 * MEGABYTE;

export interface Bundle {
  platform: string;
  byteCount: number;
  /** Paths from the project root, such as "/client/index.ts". */
  sources: string[];
  /** The text of each entry of `sources`. */
  sourcesContent: (string | null)[];
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}

export function findBundleViolations({ platform, byteCount, sources }: Bundle): string[] {
  const violations = sources
    .filter((source) => /^\/(dev|test|e2e)\//.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
  // Also fails when the source map's path format changes, which would make the filter above match nothing.
  if (!sources.includes('/client/index.ts')) {
    violations.push(`The ${platform} bundle lacks /client/index.ts`);
  }
  if (byteCount > MAX_BYTE_COUNT) {
    violations.push(`The ${platform} bundle has ${byteCount} bytes, more than ${MAX_BYTE_COUNT}`);
  }
  return violations;
}

/** Lists the npm packages and the project's top-level directories by source length, largest first. */
export function listLargestPackages(bundle: Bundle): { name: string; characterCount: number }[] {
  const characterCounts = new Map<string, number>();
  bundle.sources.forEach((source, index) => {
    const name = /^\/(?:.*node_modules\/)?((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? source;
    characterCounts.set(name, (characterCounts.get(name) ?? 0) + (bundle.sourcesContent[index]?.length ?? 0));
  });
  return [...characterCounts]
    .map(([name, characterCount]) => ({ name, characterCount }))
    .sort((first, second) => second.characterCount - first.characterCount);
}
