/* global jest */
// Stands in for a phone's native modules. The libraries' own JavaScript runs above them.
import { NativeModules } from 'react-native';

const calls = (...names) => Object.fromEntries(names.map(name => [name, jest.fn(async () => {})]));
const emitter = { addListener() {}, removeListeners() {} };

function storage() {
  const items = new Map();
  return {
    legacy_multiGet: async names => names.map(name => [name, items.get(name) ?? null]),
    legacy_multiSet: async pairs => pairs.forEach(([name, value]) => items.set(name, value)),
    legacy_multiRemove: async names => names.forEach(name => items.delete(name)),
    legacy_getAllKeys: async () => [...items.keys()],
    legacy_clear: async () => items.clear(),
  };
}

function keychain() {
  const entries = new Map();
  return {
    getConstants: () => ({}),
    getSupportedBiometryType: jest.fn(async () => null),
    getGenericPasswordForOptions: jest.fn(async ({ service }) => entries.get(service) ?? false),
    hasGenericPasswordForOptions: async ({ service }) => entries.has(service),
    resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      entries.set(service, { service, username, password });
      return { service };
    }),
  };
}

function permissions() {
  const request = jest.fn(async () => 'granted');
  return {
    ...calls('openSettings'),
    request,
    check: jest.fn(async () => 'granted'),
    requestMultiple: async names =>
      Object.fromEntries(await Promise.all(names.map(async name => [name, await request(name)]))),
  };
}

function getUserMedia(constraints, succeed) {
  const kinds = ['audio', 'video'].filter(kind => constraints[kind]);
  const track = kind => ({ id: kind, kind, enabled: true, readyState: 'live', remote: false, settings: {} });
  succeed('stream', kinds.map(track));
}

const platformConstants = NativeModules.PlatformConstants.getConstants();

Object.assign(NativeModules, {
  PlatformConstants: { getConstants: () => ({ ...platformConstants, Version: 36, osVersion: '18.0' }) },
  DeviceEventManager: calls('invokeDefaultBackPressHandler'),
  SoundManager: calls('playTouchSound'),
  I18nManager: { ...calls('allowRTL', 'forceRTL'), getConstants: () => ({ isRTL: false }) },

  ImagePicker: calls('launchImageLibrary'),
  InCallManager: calls('start', 'stop', 'setKeepScreenOn', 'setForceSpeakerphoneOn'),
  NotifeeApiModule: {
    ...emitter,
    ...calls('cancelTriggerNotifications', 'createChannel', 'createTriggerNotification'),
    ...calls('displayNotification', 'stopForegroundService', 'openAlarmPermissionSettings'),
    ANDROID_API_LEVEL: 36,
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1, android: { alarm: 1 } })),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1, android: { alarm: 1 } })),
  },
  RNAsyncStorage: storage(),
  RNBootSplash: calls('hide'),
  RNCDatePicker: calls('open', 'dismiss'),
  RNCTimePicker: calls('open', 'dismiss'),
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: {
    ...emitter,
    ...calls('configure'),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
  },
  RNCWebViewModule: calls('shouldStartLoadWithLockIdentifier'),
  RNDocumentPicker: calls('pick'),
  RNKeychainManager: keychain(),
  RNLocalize: {
    getLocales: jest.fn(() => [
      { languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false },
    ]),
    getTimeZone: () => 'Asia/Riyadh',
  },
  RNPermissions: permissions(),
  RNShare: { ...calls('open'), getConstants: () => ({}), isBase64File: async () => true },
  WebRTCModule: {
    ...emitter,
    ...calls('mediaStreamRelease', 'mediaStreamRemoveTrack'),
    ...calls('mediaStreamTrackRelease', 'mediaStreamTrackSetEnabled'),
    requestPermission: async () => true,
    getUserMedia,
  },
  PermissionsAndroid: { checkPermission: async () => false, requestPermission: async () => 'granted' },
});
