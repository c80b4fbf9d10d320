// Runs Bugsnag's real JavaScript, with a stand-in for its native side.
import { NativeModules } from 'react-native';

const crumbs = [];
const native = {
  configure: jest.fn(() => ({ apiKey: '0'.repeat(32), autoDetectErrors: false, autoTrackSessions: false })),
  leaveBreadcrumb: crumb => crumbs.push(crumb),
  getPayloadInfoAsync: async () => ({
    breadcrumbs: [...crumbs, { type: 'user', message: 'Tapped Omar', metadata: { label: 'Omar' } }],
    device: { model: 'Pixel', name: "Omar's phone" },
  }),
};
NativeModules.BugsnagReactNative = native;
NativeModules.BugsnagReactNativeEmitter = { addListener() {}, removeListeners() {} };
global.nativeCallSyncHook = () => {};
// Bugsnag announces itself, and complains that Jest has no XMLHttpRequest.
for (const level of ['debug', 'warn']) jest.spyOn(console, level).mockImplementation(() => {});

const Bugsnag = require('@bugsnag/react-native');
const { recordScreen, reportCrash, startCrashReports } = require('./crash-reports');

test('nothing starts without a key, and with one nothing readable reaches the native side', async () => {
  startCrashReports();
  expect(native.configure).not.toHaveBeenCalled();

  process.env.BUGSNAG_API_KEY = '0'.repeat(32);
  startCrashReports();
  recordScreen('Notes');
  Bugsnag.leaveBreadcrumb('Omar', { url: 'https://clinic.example/patients?q=Omar', status: 200 }, 'request');
  const report = await new Promise(resolve => {
    native.dispatchAsync = async payload => resolve(payload);
    reportCrash(new TypeError("Cannot read property 'Omar' of undefined"));
  });

  expect(JSON.stringify([crumbs, report])).not.toContain('Omar');
  expect(report.errors[0]).toMatchObject({ errorClass: 'TypeError', errorMessage: 'Cannot read property' });
  expect(report.device).toEqual({ model: 'Pixel' });
  expect(report.breadcrumbs.map(crumb => crumb.metadata)).toEqual(
    expect.arrayContaining([{ screen: 'Notes' }, { url: '/patients', status: 200 }]),
  );
});
