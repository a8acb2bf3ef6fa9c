import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {View} from 'react-native';
import {Provider} from 'react-redux';
import {stageBase64File} from '../../../dev/services/incomingFiles';
import {
  createLongRecording,
  createRecording,
} from '../../../dev/testing/recordings';
import {pressButton} from '../../../dev/testing/renderApp';
import {setUpTestPhone} from '../../../dev/testing/testPhone';
import {ServicesContext} from '../../context/ServicesContext';
import {Routes} from '../../navigator/config/routeName';
import {syncAccount} from '../../stores/slices/account/thunks';
import {selectProjects} from '../../stores/slices/projects/selectors';
import ImportScreen from './Import.screen';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const phone = setUpTestPhone();
let store;

/** Renders Import above an empty Library. The store stays offline, so no split runs. */
async function renderImport(params) {
  store = await phone.launchStore();
  const routes = [{name: Routes.Library}, {name: Routes.Import, params}];
  render(
    <ServicesContext value={phone.services}>
      <Provider store={store}>
        <NavigationContainer ref={navigationRef} initialState={{routes}}>
          <Stack.Navigator>
            <Stack.Screen name={Routes.Library} component={View} />
            <Stack.Screen name={Routes.Import} component={ImportScreen} />
            <Stack.Screen name={Routes.SeparationProgress} component={View} />
            <Stack.Screen name={Routes.Paywall} component={View} />
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    </ServicesContext>,
  );
}

async function pickFile(recording = createRecording('Demo.wav')) {
  await renderImport();
  phone.services.documents.simulatePick(recording);
  await pressButton('Files');
  await screen.findByRole('button', {name: 'Edit title'});
}

const chooseOption = name => fireEvent.press(screen.getByRole('radio', {name}));
const getProjects = () => selectProjects(store.getState());
const waitForRoute = name =>
  waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));

test('creates the project with the edited title', async () => {
  await pickFile();
  await pressButton('Edit title');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Chorus idea');
  await pressButton('Save');

  await pressButton('Split into 5 stems');
  await waitForRoute(Routes.SeparationProgress);

  expect(getProjects()).toMatchObject([
    {title: 'Chorus idea', durationMs: 2000, status: 'draft'},
  ]);
});

test('does not carry Speech over to a full split', async () => {
  await pickFile();
  chooseOption(/^Vocals \+/);
  chooseOption('Speech');
  chooseOption(/^Full stems/);

  await pressButton('Split into 5 stems');
  await waitForRoute(Routes.SeparationProgress);

  expect(getProjects()).toMatchObject([{audioType: 'music'}]);
});

test('a file that is shared during an import keeps its own screen', async () => {
  await pickFile();

  fireEvent.press(screen.getByRole('button', {name: 'Split into 5 stems'}));
  act(() => navigationRef.dispatch(StackActions.push(Routes.Import)));

  await waitFor(() =>
    expect(navigationRef.getRootState().routes.map(({name}) => name)).toEqual([
      Routes.Library,
      Routes.SeparationProgress,
      Routes.Import,
    ]),
  );
});

test('blocks a split whose stems do not fit', async () => {
  phone.services.fileSystem.simulateFreeBytes(1_000_000);

  await pickFile();

  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Split into 5 stems'}),
  ).toBeDisabled();
});

test('offers a split for a compressed CAF file that the phone cannot decode', async () => {
  await pickFile(
    createRecording('Demo.caf', {outputOptions: ['-c:a', 'alac']}),
  );

  chooseOption(/^Keep original only/);

  expect(await screen.findByText(/Choose a split instead/)).toBeOnTheScreen();
});

describe('a file over 30 minutes', () => {
  beforeEach(() => pickFile(createLongRecording()));

  test('shows the estimate and waits for Continue', async () => {
    await pressButton('Split into 5 stems');
    await screen.findByText('About 9 minutes');
    expect(getProjects()).toEqual([]);

    await pressButton('Continue');

    await waitForRoute(Routes.SeparationProgress);
  });

  test('can continue when no estimate is available', async () => {
    phone.api.refuseRequests('getEstimate', 'service_unavailable');
    await pressButton('Split into 5 stems');
    await screen.findByText("We'll know once you're connected");

    await pressButton('Continue');

    await waitForRoute(Routes.SeparationProgress);
  });
});

describe('a new recording', () => {
  let file;

  beforeEach(async () => {
    file = await stageBase64File(
      phone.services.fileSystem,
      createRecording('Recording.wav'),
    );
    await renderImport({file, source: 'recording'});
    await screen.findByText('Just recorded');
  });

  test('becomes a project without a question', async () => {
    await pressButton('Split into 5 stems');

    await waitForRoute(Routes.SeparationProgress);
  });

  test('is kept when leaving is not confirmed', async () => {
    await pressButton('Close');
    await pressButton('Keep');

    expect(navigationRef.getCurrentRoute().name).toBe(Routes.Import);
  });

  test('is not discarded for another that the quota would refuse', async () => {
    phone.api.setUsage({freeRecordingsUsed: 3});
    await act(() => store.dispatch(syncAccount()));

    await pressButton('New recording');

    expect(navigationRef.getCurrentRoute().name).toBe(Routes.Paywall);
  });

  test('is removed when leaving is confirmed', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    await waitForRoute(Routes.Library);

    expect(await phone.services.fileSystem.exists(file.path)).toBe(false);
  });
});
