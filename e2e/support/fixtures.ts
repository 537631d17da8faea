import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { i18n } from '../../app/src/i18n/instance';
import { createCouple, createDemoCouple, type Couple, type TestUser } from './api';
import { captureVariants, type CaptureOptions } from './capture';
import { recordConsoleProblems } from './consoleProblems';
import { webUrl } from './settings';
import type { Language, Variant } from './variants';

export interface TestOptions {
  /** The language of the browsers and of the accounts that fixtures create. */
  language: Language;
  /** What `capture` saves. */
  variants: Variant[];
}

export type Translate = typeof i18n.t;

interface Fixtures {
  /** A new paired JPY household with only the sample chores. */
  couple: Couple;
  /** A private copy of the demo household: in dollars for English, in yen for Japanese. */
  demoCouple: Couple;
  /**
   * Opens the app in a phone-sized browser of its own, signed in as `user` or signed out.
   * `preparePage` runs before the first request.
   */
  openApp: (
    user?: TestUser,
    path?: string,
    preparePage?: (page: Page) => Promise<unknown>,
  ) => Promise<Page>;
  /** Saves the page's current state in every variant, and checks it with axe. */
  capture: (page: Page, name: string, options?: CaptureOptions) => Promise<void>;
  /** The app's own text in `language`, so that one spec serves both: `t('settle:confirm')`. */
  t: Translate;
}

/** Where the dev entry's browser token store keeps the session. */
const sessionStorageKey = 'evenkeep.session';

const browserLocales = { en: 'en-US', ja: 'ja-JP' };

function serializeSession({ token, userId }: TestUser): string {
  return JSON.stringify({ version: 1, token, userId, issuedAtMs: Date.now() });
}

export const test = baseTest.extend<TestOptions & Fixtures>({
  language: ['en', { option: true }],
  variants: [[], { option: true }],

  couple: async ({ language }, use) => use(await createCouple(language)),

  demoCouple: async ({ language }, use) =>
    use(await createDemoCouple(language, language === 'ja' ? 'JPY' : 'USD')),

  openApp: async ({ browser, language }, use) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await use(async (user, path = '/', preparePage) => {
      const localStorage = user ? [{ name: sessionStorageKey, value: serializeSession(user) }] : [];
      const context = await browser.newContext({
        locale: browserLocales[language],
        storageState: { cookies: [], origins: [{ origin: webUrl, localStorage }] },
      });
      contexts.push(context);
      recordConsoleProblems(context, consoleProblems);
      const page = await context.newPage();
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems, 'browser console errors and warnings').toEqual([]);
  },

  capture: ({ variants }, use) =>
    use((page, name, options) => captureVariants(page, name, variants, options)),

  t: ({ language }, use) => use(i18n.getFixedT(language) as Translate),
});

export { expect };
