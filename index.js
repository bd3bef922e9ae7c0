// The release entry point. Debug builds load dev/phone/index.ts instead.
import Config from 'react-native-config';

import { version as appVersion } from './app.json';
import { createCrashReporter } from './src/platform/native/crashReporter';
import { createNativeServices } from './src/platform/native/createNativeServices';
import { parseServerAddresses } from './src/platform/native/releaseConfig';
import { createSocketPushGateway } from './src/platform/socketPushGateway';
import { registerApp } from './src/registerApp';

registerApp(
  createNativeServices({
    crashReporter: createCrashReporter(Config.SENTRY_DSN),
    config: { ...parseServerAddresses(Config), appVersion },
    createPushGateway: createSocketPushGateway,
  }),
);
