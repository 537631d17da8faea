import { expect, test } from '../support/fixtures';
import { webUrl } from '../support/settings';

const screens = [
  { name: 'home', path: '/', apiPath: /^\/home$/ },
  { name: 'chores', path: '/chores', apiPath: /^\/chore-types$/ },
  { name: 'activity', path: '/activity', apiPath: /^\/activity$/ },
  { name: 'settle', path: '/settle', apiPath: /\/preview$/ },
];

for (const { name, path, apiPath } of screens) {
  test(`${name} while it loads and when it fails`, async ({ couple, openApp, capture, t }) => {
    let failRequests = (): void => undefined;
    const failure = new Promise<void>((resolve) => (failRequests = resolve));
    const page = await openApp(couple.mia, path, (newPage) =>
      newPage.route(
        (url) => url.origin !== webUrl && apiPath.test(url.pathname),
        (route) => failure.then(() => route.abort()),
      ),
    );
    // The account's own skeleton comes first, and has neither tabs nor a back button.
    await page
      .getByRole('tablist')
      .or(page.getByRole('button', { name: t('back') }))
      .waitFor();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(page, `${name}-loading`);

    failRequests();
    await expect(page.getByRole('button', { name: t('retry') })).toBeVisible();
    await capture(page, `${name}-error`);
  });
}

test('Activity with no changes', async ({ couple, openApp, capture, t }) => {
  const page = await openApp(couple.mia, '/activity', (newPage) =>
    newPage.route(
      (url) => url.origin !== webUrl && url.pathname === '/activity',
      (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
    ),
  );

  await expect(page.getByText(t('activity:empty'))).toBeVisible();
  await capture(page, 'activity-empty');
});
