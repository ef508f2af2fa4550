import { fileURLToPath } from 'node:url';
import { cleanEnv, host, makeValidator, num, port, str, url } from 'envalid';
import { DEFAULT_MAP_DIRECTORY } from './map/mapDirectories.js';

const MIN_SECRET_LENGTH = 32;
const DEFAULT_UPLOAD_DIRECTORY = fileURLToPath(new URL('../data/uploads', import.meta.url));

const secret = makeValidator((value) => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new Error(`Expected at least ${MIN_SECRET_LENGTH} characters, received ${value.length}`);
  }
  return value;
});

/** Validates the environment variables. Exits the process, naming each one that is invalid. */
export function readConfig(environment) {
  const variables = cleanEnv(environment, {
    DATABASE_URL: str({ desc: 'PostgreSQL address, such as postgres://trosi@localhost/trosi' }),
    DATABASE_POOL_SIZE: num({ default: 10 }),
    SESSION_SECRET: secret({ desc: 'Token signing key; create one with `openssl rand -hex 32`' }),
    HOST: host({ default: '127.0.0.1' }),
    PORT: port({ default: 3000 }),
    TRUST_PROXY: num({ default: 0, desc: 'Number of reverse proxies in front of the server' }),
    USER_REQUESTS_PER_MINUTE: num({ default: 1_200 }),
    ADDRESS_REQUESTS_PER_MINUTE: num({ default: 6_000 }),
    LOG_LEVEL: str({ default: 'info', choices: ['silent', 'error', 'warn', 'info', 'debug'] }),
    UPLOAD_DIRECTORY: str({ default: DEFAULT_UPLOAD_DIRECTORY }),
    MAP_DIRECTORY: str({ default: DEFAULT_MAP_DIRECTORY }),
    WHATSAPP_API_URL: url({ default: 'https://graph.facebook.com/v25.0' }),
    WHATSAPP_PHONE_NUMBER_ID: str({ default: '' }),
    WHATSAPP_ACCESS_TOKEN: str({ default: '' }),
    WHATSAPP_TEMPLATE_NAME: str({ default: 'login_code' }),
  });

  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    sessionSecret: variables.SESSION_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUST_PROXY,
    userRequestsPerMinute: variables.USER_REQUESTS_PER_MINUTE,
    addressRequestsPerMinute: variables.ADDRESS_REQUESTS_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
    uploadDirectory: variables.UPLOAD_DIRECTORY,
    mapDirectory: variables.MAP_DIRECTORY,
    whatsApp: {
      apiUrl: variables.WHATSAPP_API_URL,
      phoneNumberId: variables.WHATSAPP_PHONE_NUMBER_ID,
      accessToken: variables.WHATSAPP_ACCESS_TOKEN,
      templateName: variables.WHATSAPP_TEMPLATE_NAME,
    },
  };
}
