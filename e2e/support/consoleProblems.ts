import type { BrowserContext } from '@playwright/test';

/** Chromium itself logs every refused or interrupted request, which tests cause on purpose. */
const expectedMessagePatterns = [
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|FAILED)/,
  /^WebSocket connection to .* failed/,
  // The tests turn Reduce Motion on, which a development bundle from Metro points out.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Appends the console errors, warnings and uncaught exceptions of `context` to `problems`. */
export function recordConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !expectedMessagePatterns.some((pattern) => pattern.test(message.text()))) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
}
