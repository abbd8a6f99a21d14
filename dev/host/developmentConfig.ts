import {parseConfig, type ServerConfig} from '../../server/src/config';
import {DEVELOPMENT_ADMIN_KEY} from './AdminClient';
import {LOOPBACK_HOST} from './ApiProxy';

type Environment = Record<string, string | undefined>;

/** These secrets are public, so the server listens on loopback only. */
export function createDevelopmentEnvironment(
  environment: Environment,
): Environment {
  return {
    LOG_LEVEL: 'warn',
    ...environment,
    HOST: LOOPBACK_HOST,
    JWT_SECRET: 'voltagora-development-jwt-secret-0001',
    ADMIN_API_KEY: DEVELOPMENT_ADMIN_KEY,
    MAIL_FROM: 'Voltagora <shop@voltagora.example>',
  };
}

export function createDevelopmentConfig(
  environment: Environment,
): ServerConfig {
  return parseConfig(createDevelopmentEnvironment(environment));
}
