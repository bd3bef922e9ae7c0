// The entry point of debug builds, named in android/app/build.gradle and AppDelegate.swift.
import { NativeModules } from 'react-native';

import { version as appVersion } from '../../app.json';
import { createNativeServices } from '../../src/platform/native/createNativeServices';
import { registerApp } from '../../src/registerApp';
import { createPrintingPushGateway } from '../standIns/FakePushGateway';
import { getDevelopmentAddresses } from './developmentAddresses';

const { scriptURL } = NativeModules.SourceCode.getConstants();

registerApp(
  createNativeServices({
    crashReporter: { reportError: console.error },
    config: { ...getDevelopmentAddresses(scriptURL), appVersion },
    createPushGateway: createPrintingPushGateway,
  }),
);
