import {fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../src/App';
import {seedState} from './seedState';

/**
 * Renders the whole app, and resolves once the Library shows.
 *
 * @param {import('../../src/services').Services} services
 * @param {import('./seedState').Seed} [seed]
 */
export async function renderApp(services, seed = {}) {
  await seedState(services, seed);
  render(<App services={services} />);
  await screen.findByText('Library');
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

export async function openMenuItem(name) {
  await pressButton('Open menu');
  // The drawer reveals itself through animated props, which Jest does not apply.
  fireEvent.press(screen.getByLabelText(name, {includeHiddenElements: true}));
}
