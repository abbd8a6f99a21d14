import {afterEach, expect, it, jest} from '@jest/globals';
import {FakeFileSystem} from '../../../dev/fakes/FakeFileSystem';
import {REQUEST_TIMEOUT_MS} from './httpClient';
import {downloadPdf} from './pdfDownloads';

const REQUEST = {
  url: 'http://api.invalid/media/a.pdf',
  path: 'datasheets/a.pdf',
  headers: {},
  signal: new AbortController().signal,
  onProgress: () => {},
};

afterEach(() => {
  jest.useRealTimers();
});

it('stores a complete PDF under the requested path only', async () => {
  const fileSystem = new FakeFileSystem();
  fileSystem.responses.set(REQUEST.url, {status: 200, body: '%PDF-1.7'});
  await downloadPdf(fileSystem, REQUEST);
  expect([...fileSystem.files]).toEqual([[REQUEST.path, '%PDF-1.7']]);
});

it.each([
  ['not_found', {status: 404, body: '%PDF-1.7'}],
  ['invalid_response', {status: 200, body: '<html>Wi-Fi login</html>'}],
  ['network_error', {status: 200, body: '%PDF-1', isTruncated: true}],
])('rejects with %s and keeps no file', async (code, response) => {
  const fileSystem = new FakeFileSystem();
  fileSystem.responses.set(REQUEST.url, response);
  await expect(downloadPdf(fileSystem, REQUEST)).rejects.toMatchObject({code});
  expect(fileSystem.files.size).toBe(0);
});

it('aborts after 15 s without progress, not after 15 s in total', async () => {
  jest.useFakeTimers();
  const fileSystem = new FakeFileSystem();
  fileSystem.downloadFile = ({signal, onProgress}) =>
    new Promise((_resolve, reject) => {
      setTimeout(() => onProgress(1, 2), 10_000);
      signal.addEventListener('abort', reject);
    });
  const onError = jest.fn();
  downloadPdf(fileSystem, REQUEST).catch(onError);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 9000);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({code: 'network_error'}),
  );
});
