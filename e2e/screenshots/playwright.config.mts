import { defineConfig } from '@playwright/test';

import { createConfig } from '../support/createConfig.mjs';

export default defineConfig(createConfig({ hasDemoData: true }), {
  timeout: 300_000,
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
