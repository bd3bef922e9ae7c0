import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import getPort from 'get-port';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');
// Includes compiling the server or the preview with empty caches.
const START_TIMEOUT_MS = 600_000;
// The headless shell comes first: the full browser spends a second on each context's address bar.
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

// Each worker evaluates this module again, and inherits these values from the runner.
if (process.env.TEST_WORKER_INDEX === undefined) {
  for (const name of ['HTTP_ADDRESS', 'SOCKET_ADDRESS', 'CONTROL_ADDRESS', 'PREVIEW_ADDRESS']) {
    process.env[name] = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
  }
}
const previewUrl = new URL(`http://${process.env.PREVIEW_ADDRESS}`);

function findChromium(): string {
  try {
    const command = CHROMIUM_COMMANDS.map(name => `command -v ${name}`).join(' || ');
    return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
  } catch (cause) {
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable', { cause });
  }
}

/** Runs a build of the preview against a server with its own database, Redis keys and ports. */
export function createConfig({ hasDemoData }: { hasDemoData: boolean }): PlaywrightTestConfig {
  return defineConfig({
    testMatch: '*.spec.ts',
    outputDir: join(PROJECT_DIRECTORY, 'test-results'),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: previewUrl.origin,
      actionTimeout: 20_000,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      permissions: ['clipboard-read', 'clipboard-write'],
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        // Hinting changes the width of text, which a phone does not do.
        args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
      },
    },
    webServer: [
      {
        name: 'server',
        command: `go -C server run ./dev -ephemeral -seed=${hasDemoData}`,
        cwd: PROJECT_DIRECTORY,
        url: `http://${process.env.HTTP_ADDRESS}/healthz`,
        timeout: START_TIMEOUT_MS,
        // The server removes its database and files on this signal.
        gracefulShutdown: { signal: 'SIGINT', timeout: 60_000 },
      },
      {
        name: 'preview',
        command: `npx vite build dev/preview && npx vite preview dev/preview --strictPort --port ${previewUrl.port}`,
        cwd: PROJECT_DIRECTORY,
        url: previewUrl.origin,
        timeout: START_TIMEOUT_MS,
      },
    ],
  });
}
