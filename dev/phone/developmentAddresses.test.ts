import { getDevelopmentAddresses } from './developmentAddresses';

test.each([
  ['an Android emulator', 'http://10.0.2.2:8081/dev/phone/index.bundle?dev=true', '10.0.2.2'],
  ['an iPhone on Wi-Fi', 'http://192.168.1.20:8081/dev/phone/index.bundle', '192.168.1.20'],
  ['a build with an embedded bundle', 'file:///var/Threefold.app/main.jsbundle', 'localhost'],
])('finds the server from %s', (_device, bundleUrl, expectedHost) => {
  expect(getDevelopmentAddresses(bundleUrl)).toEqual({
    apiUrl: `http://${expectedHost}:4000`,
    socketUrl: `http://${expectedHost}:4001`,
  });
});
