import {TurboModuleRegistry} from 'react-native';
import Config from 'react-native-config';

const DEVELOPMENT_API_PORT = 3000;

/** `npm run dev` starts the API on the computer that serves the bundle. */
function getDevelopmentApiUrl() {
  const sourceCode = TurboModuleRegistry.getEnforcing('SourceCode');
  const {hostname} = new URL(sourceCode.getConstants().scriptURL);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}

function getApiUrl() {
  if (__DEV__) {
    return Config.API_URL || getDevelopmentApiUrl();
  }
  if (!Config.API_URL?.startsWith('https://')) {
    throw new Error(`API_URL must be an HTTPS URL, got "${Config.API_URL}"`);
  }
  return Config.API_URL;
}

/** Reads the build settings of .env.example. An unset value is ''. */
export function createConfig() {
  const getSetting = name => Config[name] ?? '';
  return {
    apiUrl: getApiUrl(),
    supportEmail: getSetting('SUPPORT_EMAIL'),
    termsUrl: getSetting('TERMS_URL'),
    privacyUrl: getSetting('PRIVACY_URL'),
    sentryDsn: getSetting('SENTRY_DSN'),
    productIds: {
      weekly: getSetting('WEEKLY_PRODUCT_ID'),
      monthly: getSetting('MONTHLY_PRODUCT_ID'),
    },
    masteringApp: {
      name: getSetting('MASTERING_APP_NAME'),
      storeUrl: getSetting('MASTERING_APP_STORE_URL'),
      androidPackage: getSetting('MASTERING_APP_ANDROID_PACKAGE'),
      iosUrlScheme: getSetting('MASTERING_APP_IOS_URL_SCHEME'),
    },
  };
}
