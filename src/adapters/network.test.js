import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetwork } from './network';

// NetInfo's own JavaScript runs here, over the preset's mock of its native module.
const CONNECTED_STATE = { type: 'cellular', isConnected: true };

async function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

async function startNetwork({ nativeState = CONNECTED_STATE, respond }) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState);
  global.fetch = jest.fn(respond);
  const network = createNetwork({ apiBaseUrl: 'https://api.example.com' });
  const values = [];
  network.subscribe((isOnline) => values.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { network, values };
}

const respondReady = async () => ({ status: 204 });
const neverRespond = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('probes only GET /ready', async () => {
  await startNetwork({ respond: respondReady });

  const requests = fetch.mock.calls.map(([url, { method }]) => `${method} ${url}`);
  expect(new Set(requests)).toEqual(new Set(['GET https://api.example.com/ready']));
});

test.each([
  [204, true],
  [200, false],
  [503, false],
])('status %i means isOnline = %s', async (status, isOnline) => {
  const { values } = await startNetwork({ respond: async () => ({ status }) });

  expect(values).toEqual([isOnline]);
});

test('reports nothing until the probe times out', async () => {
  const { values } = await startNetwork({ respond: neverRespond });
  expect(values).toEqual([]);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(values).toEqual([false]);
});

test('reports a lost and a restored connection', async () => {
  const { values } = await startNetwork({ respond: respondReady });

  await emitNativeState({ type: 'none', isConnected: false });
  await emitNativeState(CONNECTED_STATE);

  expect(values).toEqual([true, false, true]);
});

test("ignores Android's isInternetReachable while the server is unreachable", async () => {
  const nativeState = { ...CONNECTED_STATE, isInternetReachable: true };

  const { values } = await startNetwork({ nativeState, respond: async () => ({ status: 503 }) });

  expect(values).toEqual([false]);
});

test('ends online when Android reports no internet but the server answers', async () => {
  const { values } = await startNetwork({ respond: respondReady });

  await emitNativeState({ ...CONNECTED_STATE, isInternetReachable: false });

  expect(values.at(-1)).toBe(true);
});

test('refresh probes at once', async () => {
  const { network, values } = await startNetwork({ respond: respondReady });
  fetch.mockResolvedValue({ status: 503 });

  await network.refresh();
  await jest.advanceTimersByTimeAsync(0);

  expect(values).toEqual([true, false]);
});

test('a late subscriber gets the current value', async () => {
  const { network } = await startNetwork({ respond: respondReady });
  const listener = jest.fn();

  network.subscribe(listener);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('refreshes in a dead zone add no polling loop', async () => {
  const { network } = await startNetwork({ respond: neverRespond });
  async function countProbes() {
    fetch.mockClear();
    await jest.advanceTimersByTimeAsync(200_000);
    return fetch.mock.calls.length;
  }
  const initialProbeCount = await countProbes();

  for (let refreshIndex = 0; refreshIndex < 10; refreshIndex += 1) {
    network.refresh();
    await jest.advanceTimersByTimeAsync(27_000);
  }

  expect(await countProbes()).toBeLessThanOrEqual(initialProbeCount + 1);
});
