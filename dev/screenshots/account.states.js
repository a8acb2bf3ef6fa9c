import {STORAGE_KEY} from '../../src/stores/persistence';
import {expect, test} from './fixtures';

test('side menu', async ({app, capture}) => {
  await app.launch();
  await app.tapButton('Open menu');
  await capture('menu-free');

  await app.callService('billing.simulateSubscription', 'monthly');
  await app.getText('Monthly plan').waitFor();
  await capture('menu-subscribed');

  await app.callService('links.simulateNoMailApp');
  await app.tapButton('Send feedback');
  await capture('menu-feedback-address');
});

test('help', async ({app, capture}) => {
  await app.launch();
  await app.openMenuItem('Help');
  await app.tapButton('Which files can I import?');
  await capture('help');
});

test('settings', async ({app, capture}) => {
  await app.launch();
  await app.openMenuItem('Settings');
  await capture('settings');

  await app.tapButton('Delete all data');
  await capture('settings-delete-confirmation');
});

test('paywall without plans', async ({app, capture}) => {
  await app.launch();
  await app.callService('billing.simulateConnection', 'offline');
  await app.openMenuItem('Subscription');
  await capture('paywall-plans-unavailable');

  await app.callService('billing.simulateConnection', 'stalled');
  await app.tapButton('Try again');
  await capture('paywall-loading');
});

test('paywall during a purchase', async ({app, capture}) => {
  await app.launch();
  await app.openMenuItem('Subscription');
  await capture('paywall-plans');

  await app.tapButton('Restore');
  await app.getText('Nothing to restore').waitFor();
  await capture('paywall-nothing-to-restore');

  await app.callService('billing.simulatePurchaseOutcome', 'pending');
  for (const [connection, state] of [
    ['online', 'pending'],
    ['offline', 'failed'],
    ['stalled', 'purchasing'],
  ]) {
    await app.callService('billing.simulateConnection', connection);
    await app.tapButton(/^Subscribe/);
    await capture(`paywall-${state}`);
  }
});

test('paywall after a purchase', async ({api, app, capture}) => {
  await app.launch();
  await app.openMenuItem('Subscription');
  await app.tapButton(/^Subscribe/);
  await expect.poll(() => api.getRequests('verifyPurchase')).not.toEqual([]);
  await capture('paywall-subscribed');

  api.setSubscription(null);
  await app.callService('billing.simulateExpiry');
  await app.getText('Your subscription has ended').waitFor();
  await capture('paywall-expired');
});

test('launch', async ({app, capture, page}) => {
  await app.load();
  await page.evaluate(() => {
    window.preview.services.storage.getItem = () => new Promise(() => {});
  });
  await app.start();
  await capture('app-launch');
});

test('unreadable stored data', async ({app, capture}) => {
  await app.load();
  await app.callService('storage.setItem', STORAGE_KEY, '{');
  await app.start();
  await capture('library-stored-data-unreadable');
});

test('crash', async ({app, capture}) => {
  app.allowConsoleMessage(/./);
  await app.launch({projects: [{title: {invalid: 'child'}}]});
  await app.getButton('Back to Library').waitFor();
  await capture('app-crash');
});
