// What a crash report may say. Any free text can quote a patient, so only what is listed here gets through.

const REMOVED = '[removed]';

const KNOWN_PHRASES = [
  'Cannot read property',
  'Cannot set property',
  'Cannot convert undefined',
  'is not a function',
  'is not iterable',
  "doesn't exist",
  'JSON Parse error',
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
  'Network request failed',
  'Objects are not valid as a React child',
  'Text strings must be rendered within a <Text> component',
];

const APP_FIELDS = [
  'id',
  'type',
  'version',
  'versionCode',
  'bundleVersion',
  'buildUuid',
  'codeBundleId',
  'dsymUuid',
  'binaryArch',
  'releaseStage',
  'duration',
  'durationInForeground',
  'inForeground',
  'isLaunching',
];
const DEVICE_FIELDS = [
  'manufacturer',
  'model',
  'modelNumber',
  'cpuAbi',
  'osName',
  'osVersion',
  'runtimeVersions',
  'locale',
  'orientation',
  'jailbroken',
  'freeDisk',
  'freeMemory',
  'totalMemory',
  'time',
];

const pick = (source, fields) =>
  Object.fromEntries(Object.entries(source ?? {}).filter(([field]) => fields.includes(field)));

const matching = (pattern, value) => pattern.exec(value ?? '')?.[0];

/** The metadata that each type of breadcrumb keeps. A URL keeps its resource, with no id and no query. */
const BREADCRUMB_FIELDS = {
  request: ({ method, status, url }) => ({
    method: matching(/^(GET|POST|HEAD)$/i, method),
    status: Number(status) || 0,
    url: /^(?:https?:\/\/[^/]+)?(\/[a-z-]+)(?:[/?]|$)/.exec(url)?.[1],
  }),
  navigation: ({ screen }) => ({ screen: matching(/^[A-Za-z]+$/, screen) }),
};

// A message of several lines is read as frames too, so a frame must name a script and a line.
function scrubFrames(frames) {
  return frames
    .map(({ file, method, lineNumber, columnNumber }) => ({
      file: matching(/[\w.-]+\.(bundle|jsbundle|js)(?=$|[?/])/, file),
      method: matching(/^[\w$.<>?]+$/, method),
      lineNumber,
      columnNumber,
    }))
    .filter(frame => frame.file && Number.isInteger(frame.lineNumber));
}

const scrubError = ({ errorClass, errorMessage, type, stacktrace }) => ({
  errorClass: matching(/^\w*(Error|Exception)$/, errorClass) ?? 'Error',
  errorMessage: KNOWN_PHRASES.find(phrase => errorMessage.includes(phrase)) ?? REMOVED,
  type,
  stacktrace: scrubFrames(stacktrace),
});

const scrubbedCrumb = ({ type, timestamp, metadata }) => ({
  type,
  timestamp,
  message: type,
  metadata: BREADCRUMB_FIELDS[type]?.(metadata ?? {}) ?? {},
});

/** Bugsnag would send the original if a callback threw. False makes it send nothing. */
const orDropped = scrub => subject => {
  try {
    Object.assign(subject, scrub(subject));
    return true;
  } catch {
    return false;
  }
};

/** Runs before a breadcrumb is copied to the native side, whose own crashes never pass through `scrubEvent`. */
export const scrubBreadcrumb = orDropped(scrubbedCrumb);

export const scrubEvent = orDropped(event => ({
  errors: event.errors.map(scrubError),
  breadcrumbs: event.breadcrumbs.map(scrubbedCrumb),
  app: pick(event.app, APP_FIELDS),
  device: pick(event.device, DEVICE_FIELDS),
  threads: [],
  request: {},
  response: {},
  context: undefined,
  groupingHash: undefined,
  _groupingDiscriminator: undefined,
  _metadata: {},
  _user: {},
  _features: [],
}));
