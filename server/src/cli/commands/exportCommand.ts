import {createWriteStream} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {CliError} from '../CliError';
import {
  defineParameter,
  type CommandRequest,
  type CommandSpec,
  type Parameter,
} from '../command';
import {showProgress} from '../progress';

/** Renames the complete download into place, so that a cut connection leaves no partial file. */
async function downloadFile({
  client,
  url,
  fields: {file, ...params},
}: CommandRequest): Promise<object> {
  const temporaryPath = `${file}.${process.pid}.part`;
  try {
    return await showProgress(async reportProgress => {
      const response = await client.get<Readable>(url, {
        params,
        responseType: 'stream',
        onDownloadProgress: ({loaded}) =>
          reportProgress(0.5, `${Math.ceil(loaded / 1024)} KB received`),
      });
      const output = createWriteStream(temporaryPath);
      await pipeline(response.data, output);
      await rename(temporaryPath, String(file));
      return {file, byteCount: output.bytesWritten};
    });
  } catch (error) {
    await rm(temporaryPath, {force: true});
    const isConnectionLost =
      error instanceof Error && 'code' in error && error.code === 'ECONNRESET';
    throw isConnectionLost
      ? new CliError(
          'unavailable',
          `the download was interrupted, and ${file} was not written`,
        )
      : error;
  }
}

export function defineExportCommand(
  resource: 'products' | 'orders',
  filters: readonly Parameter[] = [],
): CommandSpec {
  return {
    name: 'export',
    description: `write ${resource} to a CSV file`,
    route: `GET /admin/${resource}/export`,
    parameters: [
      defineParameter('<file>', 'file', 'the file to write or replace'),
      ...filters,
    ],
    run: downloadFile,
  };
}
