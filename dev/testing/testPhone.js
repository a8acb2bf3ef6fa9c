import {startStore} from '../../src/stores';
import {connectivityChanged} from '../../src/stores/slices/device';
import {startFakeApi} from '../fakeApi';
import {createNodeServices} from '../services/node';

/**
 * Gives each Jest test of the calling file its own stand-ins and HTTP fake.
 *
 * @returns {{api: object, services: object, launchStore: () => Promise<object>}}
 */
export function setUpTestPhone() {
  const stores = [];
  const phone = {
    /** Starts a store on the phone's storage, as a launch of the app does. */
    async launchStore() {
      const store = await startStore(phone.services);
      stores.push(store);
      return store;
    },
  };

  beforeEach(async () => {
    phone.api = await startFakeApi();
    phone.services = createNodeServices({apiUrl: phone.api.url});
  });

  afterEach(async () => {
    // Going offline aborts every split task and its timers.
    stores
      .splice(0)
      .forEach(store => store.dispatch(connectivityChanged(false)));
    await phone.api.close();
    await phone.services.fileSystem.dispose();
  });

  return phone;
}
