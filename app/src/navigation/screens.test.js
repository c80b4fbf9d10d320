// Renders the whole app as a phone does, against the real server, and opens every screen in both languages.
import '../../test/without-browser';
import { act, cleanup, configure, render, screen, waitFor } from '@testing-library/react-native/pure';
import { format } from 'node:util';
import { LANGUAGES } from '#rules/fields.js';
import { DAY, MINUTE, SECOND } from '#rules/time.js';
import { requestsInFlight, startDemoServer } from '../../test/demo-server';
import { VISITS, WHILE_SUSPENDED } from '../../test/screen-visits';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The app's own container, with a handle on it.
const mockNavigation = jest.requireActual('@react-navigation/native').createNavigationContainerRef();
jest.mock('@react-navigation/native', () => {
  const real = jest.requireActual('@react-navigation/native');
  return {
    ...real,
    NavigationContainer: props => <real.NavigationContainer {...props} ref={mockNavigation} />,
  };
});

const START_WITHIN = 240_000;
configure({ asyncUtilTimeout: 30_000 });

const complaints = [];
let server;
let app;

beforeAll(async () => {
  server = await startDemoServer();
  app = {
    ...require('../App'),
    ...require('./screens'),
    ...require('@api/client'),
    ...require('@api/queries'),
    ...require('@api/sign-in'),
    ...require('@api/transport'),
    ...require('@config/i18n'),
    ...require('@store/account'),
    ...require('@store/lock'),
    ...require('@store/preferences'),
  };
  app.i18n.options.saveMissing = true;
  app.i18n.on('missingKey', (language, namespace, key) => complaints.push(`No text for ${namespace}:${key}`));
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => {
      // Replies and socket frames come when they like.
      if (!String(words[0]).includes('not wrapped in act')) complaints.push(format(...words));
    });
  }
}, START_WITHIN);

afterAll(() => server.stop());

const hosts = () => screen.UNSAFE_root.findAll(node => typeof node.type === 'string');
const textOf = node => node.children.filter(child => typeof child === 'string');
const allText = () => hosts().flatMap(textOf).join(' ');

async function expectSound(shows = '') {
  await waitFor(() => {
    expect(requestsInFlight() + app.queryClient.isFetching()).toBe(0);
    expect(hosts().some(node => node.props.role === 'progressbar')).toBe(false);
    expect(allText()).toContain(shows);
  });
  expect(allText()).not.toContain(app.i18n.t('loadFailed'));
  expect(allText()).not.toMatch(/undefined|NaN|Invalid date|\[object|\{\{/);
  // A browser shows such a string, and a phone complains of it or crashes.
  expect(hosts().flatMap(node => (/Text/.test(node.type) ? [] : textOf(node)))).toEqual([]);
  expect(complaints.splice(0)).toEqual([]);
}

async function launch(language) {
  app.usePreferences.setState({ language });
  render(<app.App />);
  await waitFor(() => expect(mockNavigation.isReady()).toBe(true));
}

afterEach(cleanup);

function signInAs(email) {
  beforeAll(async () => {
    await app.enterAccount(await app.publicApi.post('/auth/login', { email, password: server.password }));
  });
  afterAll(() => app.signOut());
}

function testVisits(visits, language) {
  for (const { screen: name, params, shows } of visits) {
    test(name === 'Home' ? params().screen : name, async () => {
      const route = { name, params: await params?.(app.api) };
      await launch(language);
      await act(async () => mockNavigation.resetRoot({ routes: [route] }));
      await expectSound(shows);
      expect(mockNavigation.getRootState().routes.at(-1).name).toBe(name);
      expect(app.i18n.language).toBe(language);
    });
  }
}

describe.each(Object.keys(VISITS))('as %s', email => {
  if (email !== 'nobody') signInAs(email);
  describe.each(LANGUAGES)('in %s', language => testVisits(VISITS[email], language));
});

describe('Home', () => {
  signInAs('layla@example.com');

  test('has a visit to every tab', async () => {
    await launch('en');
    await expectSound();
    const visited = VISITS['layla@example.com'].filter(visit => visit.screen === 'Home');
    const [home] = mockNavigation.getRootState().routes;
    expect(visited.map(visit => visit.params().screen)).toEqual(home.state.routeNames);
  });
});

describe('once the licence has expired', () => {
  beforeAll(async () => {
    // The sample licences last under 11 years, and the clock moves at most 5 at a time.
    for (const years of [5, 5, 1])
      await app.publicApi.post('/demo/clock', { advance_seconds: (years * 366 * DAY) / SECOND });
  });
  signInAs('layla@example.com');
  describe.each(LANGUAGES)('in %s', language => testVisits(WHILE_SUSPENDED, language));

  test.each(LANGUAGES)('the lock screen in %s', async language => {
    app.unlock();
    await launch(language);
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + app.IDLE_MINUTES * MINUTE);
    act(app.lockIfIdle);
    now.mockRestore();
    await expectSound(app.i18n.t('lock:title'));
  });
});

test('every screen has a visit', () => {
  const visits = [...Object.values(VISITS).flat(), ...WHILE_SUSPENDED];
  const everyone = ['approved', 'suspended'].map(status => ({
    status,
    specialty: 'therapist',
    is_reviewer: true,
  }));
  const screens = Object.assign({}, ...[null, ...everyone].map(app.screensFor));
  expect(new Set(visits.map(visit => visit.screen))).toEqual(new Set(Object.keys(screens)));
});
