import path from 'node:path';
import {createDevelopmentConfig} from '../../dev/host/developmentConfig';
import {CACHE_DIRECTORY} from './directories';

export function createShopConfig(environment: Record<string, string>) {
  return createDevelopmentConfig({
    PORT: '0',
    PUBLIC_URL: 'http://shop.invalid',
    SMTP_URL: 'smtp://mail.invalid',
    // Media files are named by their content, so runs and test files can share them.
    MEDIA_DIRECTORY: path.join(CACHE_DIRECTORY, 'media'),
    DATABASE_POOL_SIZE: '6',
    LOG_LEVEL: 'error',
    ...environment,
  });
}
