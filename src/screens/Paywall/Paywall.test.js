import {act, fireEvent, screen} from '@testing-library/react-native';
import {createRecording} from '../../../dev/testing/recordings';
import {
  openMenuItem,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {setUpTestPhone} from '../../../dev/testing/testPhone';

const phone = setUpTestPhone();

async function openPaywall() {
  await renderApp(phone.services);
  await openMenuItem('Subscription');
}

test("the button shows the store's price of the selected plan", async () => {
  await openPaywall();

  fireEvent.press(await screen.findByRole('radio', {name: /^Weekly/}));

  expect(screen.getByText('Subscribe for $3.99 a week')).toBeVisible();
});

test('a subscriber can manage the subscription', async () => {
  await openPaywall();

  await pressButton(/^Subscribe/);

  expect(await screen.findByText('Manage or cancel')).toBeVisible();
});

test('Restore says when there is no subscription', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(await screen.findByText('Nothing to restore')).toBeVisible();
});

test('plans load on retry after the store was unreachable', async () => {
  phone.services.billing.simulateConnection('offline');
  await openPaywall();
  await screen.findByText("Plans aren't available right now");
  phone.services.billing.simulateConnection('online');

  await pressButton('Try again');

  expect(await screen.findByText('$9.99')).toBeVisible();
});

test('a purchase that completes later does not close a shared file', async () => {
  const {billing, incomingFiles, network} = phone.services;
  phone.api.setUsage({freeRecordingsUsed: 3});
  await renderApp(phone.services);
  await screen.findByText(/0 recordings left/, {includeHiddenElements: true});
  await pressButton('Import');
  await pressButton('New recording');
  await screen.findByText('Restore');
  await act(() => incomingFiles.simulateShare(createRecording('Demo.wav')));

  await act(() => billing.simulateSubscription('weekly'));
  await act(async () => network.simulateOnline(true));
  await screen.findByText('Unlimited', {includeHiddenElements: true});

  expect(await screen.findByText('Shared from another app')).toBeVisible();
});
