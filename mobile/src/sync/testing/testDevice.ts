import {FakeKeyValueStorage} from '../../../../dev/fakes/FakeKeyValueStorage';
import {NOW_MS} from '../../catalogue/testing/fixtures';
import {openTestRepository} from '../../catalogue/testing/testRepository';
import type {ApiErrorCode} from '../../services/apiError';
import {ApiError} from '../../services/apiError';
import {createCatalogueSync} from '../catalogueSync';
import type {SyncConditions} from '../types';
import type {ModelServer} from './ModelServer';

/** Starts one app process. Passing the `storage` of an earlier one simulates a restart. */
export async function launchDevice(
  server: ModelServer,
  storage = new FakeKeyValueStorage(),
  getNowMs = () => NOW_MS,
) {
  const repository = await openTestRepository(storage, getNowMs);
  const conditions: SyncConditions = {
    connectionType: 'wifi',
    mobileDataSync: false,
  };
  const sync = createCatalogueSync({
    repository,
    remote: server,
    getConditions: () => conditions,
    getNowMs,
  });
  return {storage, repository, conditions, sync};
}

export type TestDevice = Awaited<ReturnType<typeof launchDevice>>;

/** Lets `successCount` page responses through, and fails the next one. */
export function failResponseAfter(
  server: ModelServer,
  successCount: number,
  code: ApiErrorCode = 'network_error',
) {
  let responseCount = 0;
  server.interceptResponse = () => {
    if (responseCount++ === successCount) {
      throw new ApiError(code);
    }
  };
}
