import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../dev/testing/renderApp';
import {setUpTestPhone} from '../../../dev/testing/testPhone';

// Without layout, a sheet never finishes closing and still covers the screen.
const BEHIND_SHEET = {includeHiddenElements: true};

const phone = setUpTestPhone();

function renderLibrary(...projects) {
  const defaults = {
    title: 'Demo',
    durationMs: 204_000,
    updatedAt: '2020-03-04T12:00:00',
    tracks: [],
  };
  return renderApp(phone.services, {
    projects: projects.map(fields => ({...defaults, ...fields})),
  });
}

const enterQuery = query =>
  fireEvent.changeText(screen.getByLabelText('Search projects'), query);

test.each([
  [{splitMode: 'full'}, 'Demo, Ready, 3:24, 5 stems, Mar 4, 2020'],
  [{splitMode: 'none'}, 'Demo, Ready, 3:24, Original, Mar 4, 2020'],
  [{status: 'failed'}, 'Demo, Failed, 3:24, Mar 4, 2020'],
  [{status: 'draft'}, 'Demo, Processing, 3:24, Will upload when online'],
])('offline, the card of %j reads "%s"', async (fields, name) => {
  phone.services.network.simulateOnline(false);

  await renderLibrary(fields);

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

test('the duration includes a take that ends after the song', async () => {
  const take = {kind: 'recording', startOffsetMs: 209_000, durationMs: 1000};

  await renderLibrary({tracks: [take]});

  expect(screen.getByText(/^3:30 /)).toBeOnTheScreen();
});

test('search lists only matching projects', async () => {
  await renderLibrary({title: 'Llamó'}, {title: 'Basement jam'});

  enterQuery('llamo');

  expect(screen.getByText('Llamó')).toBeOnTheScreen();
  expect(screen.queryByText('Basement jam')).toBeNull();
});

test('search says when nothing matches', async () => {
  await renderLibrary({});

  enterQuery('polka');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('a title of 81 characters is not saved', async () => {
  await renderLibrary({});
  await pressButton('Options for Demo');
  await pressButton('Rename');

  fireEvent.changeText(
    await screen.findByLabelText('Name', BEHIND_SHEET),
    'a'.repeat(81),
  );
  fireEvent.press(screen.getByLabelText('Save', BEHIND_SHEET));

  expect(
    screen.getByText('Use 80 characters or fewer.', BEHIND_SHEET),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Options for Demo', BEHIND_SHEET),
  ).toBeOnTheScreen();
});

test('an unfinished project cannot be duplicated', async () => {
  await renderLibrary({status: 'failed'});

  await pressButton('Options for Demo');

  expect(await screen.findByRole('button', {name: 'Rename'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Duplicate'})).toBeNull();
});

test('a project whose stem files are missing can be split again', async () => {
  phone.services.network.simulateOnline(false);
  await renderLibrary({tracks: [{stemType: 'vocals', isFileMissing: true}]});

  await pressButton('Options for Demo');
  await pressButton('Split again');

  expect(
    await screen.findByText(/Will upload when online/, BEHIND_SHEET),
  ).toBeOnTheScreen();
});
