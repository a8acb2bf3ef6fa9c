import {defineConfig} from '@playwright/test';
import endToEndConfig from '../../e2e/playwright.config';

const PHONES = [
  {viewport: {width: 390, height: 844}, safeAreaInsets: {top: 47, bottom: 34}},
  {viewport: {width: 320, height: 568}, safeAreaInsets: {top: 20, bottom: 0}},
];

export default defineConfig({
  ...endToEndConfig,
  testMatch: '*.states.js',
  outputDir: '../../test-results',
  projects: PHONES.map(phone => ({
    name: `${phone.viewport.width}x${phone.viewport.height}`,
    use: {...phone, deviceScaleFactor: 2},
  })),
});
