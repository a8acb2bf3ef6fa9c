import {setUpTestPhone} from '../../../../dev/testing/testPhone';
import {connectivityChanged, foregroundChanged} from '../device';

const phone = setUpTestPhone();

/** Each sync starts by asking the app store for the entitlement. */
async function countSyncs(actions) {
  const store = await phone.launchStore();
  store.dispatch(connectivityChanged(true));
  const getEntitlement = jest.spyOn(phone.services.billing, 'getEntitlement');
  actions.forEach(action => store.dispatch(action));
  return getEntitlement.mock.calls.length;
}

test('returning to the foreground syncs the account once', async () => {
  const actions = [foregroundChanged(false), foregroundChanged(true)];

  expect(await countSyncs(actions)).toBe(1);
});

test('each change of connectivity syncs the account', async () => {
  const actions = [connectivityChanged(false), connectivityChanged(true)];

  expect(await countSyncs(actions)).toBe(2);
});

test('a device event that changes nothing does not sync the account', async () => {
  const actions = [connectivityChanged(true), foregroundChanged(true)];

  expect(await countSyncs(actions)).toBe(0);
});
