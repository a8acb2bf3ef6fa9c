import {fireEvent, screen} from '@testing-library/react-native';
import {
  openMenuItem,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {setUpTestPhone} from '../../../dev/testing/testPhone';

const phone = setUpTestPhone();

beforeEach(async () => {
  await renderApp(phone.services, {projects: [{title: 'Demo'}]});
  await openMenuItem('Settings');
});

test('diagnostics are off on a new install', () => {
  expect(
    screen.getByRole('switch', {name: 'Share diagnostics'}),
  ).not.toBeChecked();
});

test('the export format can be changed', () => {
  fireEvent.press(screen.getByRole('radio', {name: 'M4A'}));

  expect(screen.getByRole('radio', {name: 'M4A'})).toBeChecked();
});

test('cancelling Delete all data keeps the projects', async () => {
  await pressButton('Delete all data');
  await pressButton('Cancel');
  await pressButton('Back');

  expect(await screen.findByText('Demo')).toBeOnTheScreen();
});
