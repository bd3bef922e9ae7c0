import { defineConfig } from '@playwright/test';

import { createConfig } from './e2e/support/createConfig.mjs';

export default defineConfig(createConfig({ hasDemoData: false }), {
  testDir: 'e2e',
  testIgnore: 'e2e/screenshots/**',
});
