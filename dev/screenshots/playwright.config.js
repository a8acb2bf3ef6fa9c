import {defineConfig} from '@playwright/test';
import endToEndConfig from '../../e2e/playwright.config';

const PHONE = {
  viewport: {width: 390, height: 844},
  safeAreaInsets: {top: 47, bottom: 34},
  deviceScaleFactor: 2,
};
const SMALL_PHONE = {
  ...PHONE,
  viewport: {width: 320, height: 568},
  safeAreaInsets: {top: 20, bottom: 0},
};

export default defineConfig({
  ...endToEndConfig,
  testMatch: '*.states.js',
  outputDir: '../../test-results',
  projects: [
    {name: '390x844', use: PHONE},
    {name: '320x568', use: SMALL_PHONE},
    {name: '320x568-large-text', use: {...SMALL_PHONE, textScale: 1.3}},
  ],
});
