import {parseConfig, type ServerConfig} from '../../server/src/config';
import {DEVELOPMENT_ADMIN_KEY} from './AdminClient';
import {LOOPBACK_HOST} from './ApiProxy';

/** These secrets are public, so the server listens on loopback only. */
export function createDevelopmentConfig(
  environment: Record<string, string | undefined>,
): ServerConfig {
  return parseConfig({
    LOG_LEVEL: 'warn',
    ...environment,
    HOST: LOOPBACK_HOST,
    JWT_SECRET: 'voltagora-development-jwt-secret-0001',
    ADMIN_API_KEY: DEVELOPMENT_ADMIN_KEY,
    MAIL_FROM: 'Voltagora <shop@voltagora.example>',
  });
}
