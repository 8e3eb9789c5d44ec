import axios, { AxiosError } from 'axios';
import Constants from 'expo-constants';
import { createHttpPlanner } from '@/services/http-planner';

const request = { titleId: 'bts', refId: 'a&b', date: '2027-01-07', arrive: '10:00', exclude: ['a&b', 'c'] };

function plannerThat(adapter) {
  jest.replaceProperty(axios.defaults, 'adapter', adapter);
  return createHttpPlanner('https://backend.example');
}

afterEach(() => jest.restoreAllMocks());

test('a swap sends its ids as text, joined with commas', async () => {
  const adapter = jest.fn(async () => ({ status: 200, data: { alternatives: [], reason: 'allClosed' } }));
  expect(await plannerThat(adapter).swap(request)).toEqual({ alternatives: [], reason: 'allClosed' });
  expect(axios.getUri(adapter.mock.lastCall[0])).toContain('refId=a%26b&date=2027-01-07&arrive=10:00&exclude=a%26b,c');
});

const refusal = { code: 'unknownId', message: 'No such title.', field: 'titleId' };

test.each([
  [{ kind: 'timeout' }, 'ETIMEDOUT', undefined],
  [{ kind: 'unreachable' }, 'ERR_NETWORK', undefined],
  [{ kind: 'internal' }, 'ERR_BAD_RESPONSE', { status: 502, data: 'Bad Gateway' }],
  [{ kind: 'badAnswer' }, 'ERR_BAD_REQUEST', { status: 403, data: 'Sign in to use this Wi-Fi' }],
  [{ kind: 'refused', refusal }, 'ERR_BAD_REQUEST', { status: 400, data: { error: refusal } }],
])('a failure is tagged %j', async (failure, code, response) => {
  const planner = plannerThat((config) => Promise.reject(new AxiosError('', code, config, {}, response)));
  await expect(planner.swap(request)).rejects.toMatchObject({ failure });
});

test('a release with no backend address says so', async () => {
  await expect(createHttpPlanner(undefined).rate()).rejects.toMatchObject({ failure: { kind: 'notConfigured' } });
});

test('a development build finds the backend on the machine that serves its bundle', () => {
  process.env.EXPO_PUBLIC_DEV_API_PORT = '8787';
  jest.isolateModules(() => {
    jest.doMock('expo-constants', () => ({ ...Constants, expoConfig: { hostUri: 'laptop.example:8081' } }));
    expect(jest.requireActual('@/services/backend-url').backendUrl).toBe('http://laptop.example:8787');
  });
});
