import {screen} from '@testing-library/react-native';
import {
  openMenuItem,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {setUpTestPhone} from '../../../dev/testing/testPhone';

const INSTALL_ID = '0b8f6a52-6c1e-4b0f-9d57-3f1d2c9a7e41';
const phone = setUpTestPhone();

beforeEach(async () => {
  await renderApp(phone.services, {settings: {installId: INSTALL_ID}});
  await openMenuItem('Help');
});

test('a question expands to its answer', async () => {
  await pressButton('What does the free plan include?');

  expect(screen.getByText(/^2 splits and 3 recordings\./)).toBeVisible();
});

test('the feedback mail holds the app version and the install ID', async () => {
  await pressButton('Send feedback');

  const {appInfo, links} = phone.services;
  const body = new URL(links.openedUrls[0]).searchParams.get('body');
  expect(body).toContain(appInfo.version);
  expect(body).toContain(INSTALL_ID);
});
