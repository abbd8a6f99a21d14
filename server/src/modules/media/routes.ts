import {httpUrlSchema} from '@voltagora/domain';
import {z} from 'zod';
import {ApiError} from '../../http/ApiError';
import {FileReply} from '../../http/replies';
import {defineRoute} from '../../http/route';
import {MEDIA_TYPES, storeMedia} from './storage';
import {toAbsoluteUrl} from './urls';

const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;
const FILE_NAME_PATTERN = /^[\w-]{1,100}\.(webp|pdf)$/;
// A file's name is derived from its content, so the content at a URL never changes.
const MEDIA_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable',
  'Access-Control-Allow-Origin': '*',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export const mediaRoutes = [
  defineRoute({
    method: 'get',
    path: '/media/:fileName',
    summary: 'Get an uploaded image or PDF',
    auth: 'none',
    params: z.object({fileName: z.string()}),
    responseContentType: '*/*',
    async handle({context, params: {fileName}}) {
      if (!FILE_NAME_PATTERN.test(fileName)) {
        throw new ApiError(
          'not_found',
          'fileName is not the name of a media file',
        );
      }
      return new FileReply(
        context.config.mediaDirectory,
        fileName,
        MEDIA_HEADERS,
      );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/admin/media',
    summary: 'Upload an image or a PDF',
    auth: 'admin',
    rawBody: {maxBytes: MAX_UPLOAD_BYTES, contentTypes: MEDIA_TYPES},
    response: z.object({url: httpUrlSchema, kind: z.enum(['image', 'pdf'])}),
    status: 201,
    async handle({context: {config}, rawBody}) {
      const {path, kind} = await storeMedia(config.mediaDirectory, rawBody);
      return {url: toAbsoluteUrl(path, config.publicUrl), kind};
    },
  }),
];
