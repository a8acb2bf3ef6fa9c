import {createAppStore} from './entitlements/appStore.js';
import {readStoreConfig} from './entitlements/config.js';
import {createPlayStore} from './entitlements/playStore.js';
import {createPurchaseVerifier} from './entitlements/verifier.js';
import {runApi} from './http/server.js';

const {appStore, playStore, planByProductId} = readStoreConfig(process.env);
const stores = {
  ios: appStore && createAppStore(appStore),
  android: playStore && createPlayStore(playStore),
};
await runApi({
  purchaseVerifier: createPurchaseVerifier(stores, planByProductId),
});
