import {STORAGE_KEY} from '../src/stores/persistence';
import {expect, test} from './support/fixtures';

test('a failed purchase leaves the free quota', async ({app}) => {
  await app.launch();
  await app.openMenuItem('Subscription');
  await app.getButton(/^Subscribe/).waitFor();
  await app.callService('billing.simulateConnection', 'offline');

  await app.tapButton(/^Subscribe/);
  await app.getText("The purchase didn't go through").waitFor();
  await app.tapButton('Close');

  await expect(app.getButton('2 free splits left')).toBeVisible();
});

test('a pending purchase starts the plan once it is approved', async ({
  app,
}) => {
  await app.launch();
  await app.callService('billing.simulatePurchaseOutcome', 'pending');
  await app.openMenuItem('Subscription');
  await app.tapButton(/^Subscribe/);
  await app.getText('Waiting for approval').waitFor();

  await app.callService('billing.simulateSubscription', 'monthly');

  await expect(app.getText("You're subscribed")).toBeVisible();
});

test('settings survive a relaunch', async ({app, page}) => {
  const option = page.getByRole('radio', {name: '48 kHz'});
  await app.launch();
  await app.openMenuItem('Settings');
  await option.click();
  await expect
    .poll(() => app.readStoredSlice('settings'))
    .toMatchObject({sampleRate: 48000});

  await app.launch();
  await app.openMenuItem('Settings');

  await expect(option).toBeChecked();
});

test('Delete all data empties the Library', async ({app}) => {
  await app.launch({projects: [{title: 'First'}, {title: 'Second'}]});
  await app.openMenuItem('Settings');

  await app.tapButton('Delete all data');
  await app.tapButton('Delete');
  await app.getText('All data deleted').waitFor();
  await app.tapButton('Back');

  await expect(app.getText('No projects yet')).toBeVisible();
});

test('without a mail app, the feedback address can be copied', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.callService('links.simulateNoMailApp');

  await app.openMenuItem('Send feedback');
  await app.tapButton('Copy address');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('support@example.com');
});

test('the Library opens once its stored data is readable again', async ({
  app,
}) => {
  await app.load({projects: [{title: 'Paper Lanterns'}]});
  const storedState = await app.callService('storage.getItem', STORAGE_KEY);
  await app.callService('storage.setItem', STORAGE_KEY, '{');
  await app.start();
  await app.getText("We can't open your library").waitFor();

  await app.callService('storage.setItem', STORAGE_KEY, storedState);
  await app.tapButton('Try again');

  await expect(app.getText('Paper Lanterns')).toBeVisible();
});
