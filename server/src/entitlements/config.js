import {readFileSync} from 'node:fs';
import {cleanEnv, makeValidator, num, str} from 'envalid';

const APPLICATION_ID = 'com.takeapart';

const textFile = makeValidator(path => readFileSync(path, 'utf8'));
const jsonFile = makeValidator(path => JSON.parse(readFileSync(path)));
const binaryFiles = makeValidator(paths =>
  paths.split(',').map(path => readFileSync(path)),
);

function readAppStoreConfig(environment) {
  const settings = cleanEnv(environment, {
    APPLE_PRIVATE_KEY_FILE: textFile(),
    APPLE_KEY_ID: str(),
    APPLE_ISSUER_ID: str(),
    APPLE_APP_ID: num(),
    APPLE_ROOT_CERTIFICATE_FILES: binaryFiles(),
    APPLE_BUNDLE_ID: str({default: APPLICATION_ID}),
  });
  return {
    privateKey: settings.APPLE_PRIVATE_KEY_FILE,
    keyId: settings.APPLE_KEY_ID,
    issuerId: settings.APPLE_ISSUER_ID,
    appId: settings.APPLE_APP_ID,
    rootCertificates: settings.APPLE_ROOT_CERTIFICATE_FILES,
    bundleId: settings.APPLE_BUNDLE_ID,
  };
}

function readPlayStoreConfig(environment) {
  const settings = cleanEnv(environment, {
    GOOGLE_SERVICE_ACCOUNT_FILE: jsonFile(),
    GOOGLE_PACKAGE_NAME: str({default: APPLICATION_ID}),
  });
  return {
    serviceAccount: settings.GOOGLE_SERVICE_ACCOUNT_FILE,
    packageName: settings.GOOGLE_PACKAGE_NAME,
  };
}

/**
 * A store is null until its key file is set. From then on, a missing setting or
 * an unreadable file stops the API at start-up and not at the first purchase.
 */
export function readStoreConfig(environment) {
  const settings = cleanEnv(environment, {
    WEEKLY_PRODUCT_ID: str({default: 'takeapart.weekly'}),
    MONTHLY_PRODUCT_ID: str({default: 'takeapart.monthly'}),
  });
  return {
    planByProductId: new Map([
      [settings.WEEKLY_PRODUCT_ID, 'weekly'],
      [settings.MONTHLY_PRODUCT_ID, 'monthly'],
    ]),
    appStore: environment.APPLE_PRIVATE_KEY_FILE
      ? readAppStoreConfig(environment)
      : null,
    playStore: environment.GOOGLE_SERVICE_ACCOUNT_FILE
      ? readPlayStoreConfig(environment)
      : null,
  };
}
