import {afterEach, beforeEach, expect, it, jest} from '@jest/globals';
import {buildProducts, NOW_MS} from '../catalogue/testing/fixtures';
import {ApiError} from '../services/apiError';
import {SYNC_INTERVAL_MS} from './syncScheduler';
import {ModelServer} from './testing/ModelServer';
import {failResponseAfter, launchDevice} from './testing/testDevice';

beforeEach(() => {
  jest.useFakeTimers({now: NOW_MS});
});

afterEach(() => {
  jest.useRealTimers();
});

async function createDevice(productCount = 2) {
  const server = new ModelServer(buildProducts(productCount));
  return {server, ...(await launchDevice(server, undefined, () => Date.now()))};
}

it('syncs at launch and every 12 hours until it is stopped', async () => {
  const {server, sync} = await createDevice();
  const stopSchedule = sync.startSchedule();
  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS - 1);
  sync.checkSchedule();
  expect([server.requests.length, sync.getStatus().phase]).toEqual([1, 'idle']);
  await jest.advanceTimersByTimeAsync(1);
  expect(server.requests).toHaveLength(2);
  stopSchedule();
  expect(jest.getTimerCount()).toBe(0);
});

it('runs one download for concurrent calls, and reports its progress', async () => {
  const {server, sync} = await createDevice(5);
  const statuses = [];
  sync.subscribe(() =>
    statuses.push(Object.values(sync.getStatus()).join(' ')),
  );
  await Promise.all([sync.runSync(), sync.runSync()]);
  expect(server.requests).toHaveLength(3);
  expect(statuses).toEqual([
    'downloading 0 0',
    'downloading 3 5',
    'downloading 5 5',
    'indexing 5 5',
    'idle',
  ]);
});

it.each([{connectionType: 'wifi'}, {mobileDataSync: true}])(
  'waits offline and on mobile data, until %j',
  async change => {
    const {server, sync, conditions, repository} = await createDevice();
    conditions.connectionType = 'offline';
    sync.startSchedule();
    expect(sync.getStatus()).toEqual({phase: 'waiting', reason: 'offline'});
    conditions.connectionType = 'cellular';
    sync.checkSchedule();
    await jest.advanceTimersByTimeAsync(0);
    expect(sync.getStatus()).toEqual({
      phase: 'waiting',
      reason: 'wifi_required',
    });
    expect(server.requests).toEqual([]);

    Object.assign(conditions, change);
    sync.checkSchedule();
    await jest.advanceTimersByTimeAsync(0);
    expect(repository.getSnapshot().productCount).toBe(2);
  },
);

it('aborts a stalled request when Wi-Fi ends, and resumes from it later', async () => {
  const {server, sync, conditions} = await createDevice(10);
  server.interceptResponse = async signal => {
    if (server.requests.length === 2) {
      await new Promise(resolve => signal.addEventListener('abort', resolve));
      throw new ApiError('cancelled');
    }
  };
  sync.startSchedule();
  await jest.advanceTimersByTimeAsync(0);
  conditions.connectionType = 'cellular';
  sync.checkSchedule();
  await jest.advanceTimersByTimeAsync(0);
  expect(sync.getStatus()).toEqual({phase: 'waiting', reason: 'wifi_required'});

  conditions.connectionType = 'wifi';
  sync.checkSchedule();
  await jest.advanceTimersByTimeAsync(0);
  expect(server.requests[2]).toEqual(server.requests[1]);
  expect(sync.getStatus()).toEqual({phase: 'idle'});
});

it('allows mobile data for one download, including its retries', async () => {
  const {server, sync, conditions, repository} = await createDevice(10);
  conditions.connectionType = 'cellular';
  sync.startSchedule();
  failResponseAfter(server, 1);
  await sync.runSync({allowMobileData: true});
  await jest.advanceTimersToNextTimerAsync();
  expect(repository.getSnapshot().productCount).toBe(10);
  expect(await sync.runSync()).toEqual({
    phase: 'waiting',
    reason: 'wifi_required',
  });
});

it('doubles the delay between retries', async () => {
  const {server, sync} = await createDevice();
  const requestTimesMs = [];
  server.interceptResponse = () => {
    requestTimesMs.push(Date.now() - NOW_MS);
    throw new ApiError('service_unavailable', 503);
  };
  sync.startSchedule();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(requestTimesMs).toEqual([0, 5000, 15_000, 35_000]);
});

it.each([-1, 1])(
  'syncs from the server-issued since after the clock jumps %i years',
  async yearCount => {
    const {server, sync, repository} = await createDevice();
    await sync.runSync();
    const cursor = repository.getSyncCursor();
    jest.setSystemTime(NOW_MS + yearCount * 365 * 86_400_000);
    sync.checkSchedule();
    await jest.advanceTimersByTimeAsync(0);
    expect(server.requests.slice(1)).toEqual([cursor]);
  },
);

it('downloads again as soon as a read meets a corrupt shard', async () => {
  const {server, storage, sync: firstSync} = await createDevice();
  await firstSync.runSync();
  storage.values.delete('catalogue:v1:products:0');
  const {sync, repository} = await launchDevice(server, storage);
  sync.startSchedule();
  await jest.advanceTimersByTimeAsync(0);

  await expect(repository.getProducts(['0'])).rejects.toThrow('products:0');
  await jest.advanceTimersByTimeAsync(1);
  expect(await repository.getProducts(['0'])).toHaveLength(1);
});
