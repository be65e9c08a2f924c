import type { Page } from '@playwright/test';

/** Output of the browser and of libraries that says nothing about the app on a phone. */
const IGNORED_PATTERNS = [
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
];

/** Returns a list that collects the page's uncaught errors, console errors and warnings. */
export function collectConsoleProblems(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !IGNORED_PATTERNS.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text().slice(0, 1000));
    }
  });
  return problems;
}
