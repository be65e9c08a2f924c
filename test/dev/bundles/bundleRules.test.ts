import { findBundleViolations } from '../../../dev/bundles/bundleRules';

const BUNDLE = {
  platform: 'ios',
  byteCount: 6_000_000,
  sources: ['/client/index.ts', '/node_modules/library/dev/index.js'],
  sourcesContent: [],
};

it("accepts 6 MB and a library's own dev directory", () => {
  expect(findBundleViolations(BUNDLE)).toEqual([]);
});

it.each(['/dev/simulator/testLogin.ts', '/test/support/MemoryStorage.ts'])(
  'refuses the source %s',
  (source) => {
    expect(findBundleViolations({ ...BUNDLE, sources: [...BUNDLE.sources, source] })).toEqual([
      `The ios bundle contains ${source}`,
    ]);
  },
);

it('refuses more than 6 MB', () => {
  expect(findBundleViolations({ ...BUNDLE, byteCount: 6_000_001 })).toHaveLength(1);
});
