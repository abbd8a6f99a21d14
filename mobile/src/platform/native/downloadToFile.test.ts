import {expect, it, jest} from '@jest/globals';
import {downloadToFile} from './downloadToFile';

const JOB_ID = 7;

function startDownload(controller = new AbortController()) {
  const download = {controller, onProgress: jest.fn(), stopDownload: jest.fn()};
  download.result = downloadToFile(
    {
      url: 'https://shop.example/a.pdf',
      path: '/a.pdf',
      headers: {},
      signal: controller.signal,
      onProgress: download.onProgress,
    },
    {
      stopDownload: download.stopDownload,
      downloadFile(options) {
        download.options = options;
        return {
          jobId: JOB_ID,
          promise: new Promise(resolve => (download.resolveJob = resolve)),
        };
      },
    },
  );
  return download;
}

it('reports progress, with a null total for an unknown length', async () => {
  const {options, resolveJob, result, onProgress} = startDownload();
  options.progress({bytesWritten: 5, contentLength: -1});
  resolveJob({statusCode: 200, bytesWritten: 10});
  await expect(result).resolves.toEqual({status: 200});
  expect(onProgress.mock.calls).toEqual([[5, null]]);
});

it('resolves with an error status, for which no bytes are written', async () => {
  const {options, resolveJob, result} = startDownload();
  options.begin({contentLength: 80});
  resolveJob({statusCode: 404, bytesWritten: 0});
  await expect(result).resolves.toEqual({status: 404});
});

it('rejects a body that is shorter than Content-Length', async () => {
  const {options, resolveJob, result} = startDownload();
  options.begin({contentLength: 80});
  resolveJob({statusCode: 200, bytesWritten: 30});
  await expect(result).rejects.toThrow('30 of 80 bytes');
});

it.each([
  ['aborted', ({controller}) => controller.abort()],
  ['interrupted', ({options}) => options.resumable()],
])(
  'stops and rejects a job that stays pending when %s',
  async (reason, interruptDownload) => {
    const download = startDownload();
    interruptDownload(download);
    await expect(download.result).rejects.toThrow(reason);
    expect(download.stopDownload).toHaveBeenCalledWith(JOB_ID);
    download.options.progress({bytesWritten: 5, contentLength: 10});
    expect(download.onProgress).not.toHaveBeenCalled();
  },
);

it('starts no job when signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  const {options, result} = startDownload(controller);
  await expect(result).rejects.toThrow('aborted');
  expect(options).toBeUndefined();
});
