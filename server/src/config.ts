import { z } from 'zod';
import { StartupError } from './startupError.ts';

export type Environment = Record<string, string | undefined>;

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const integerSchema = z.coerce.number().int();

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

const settingsSchema = databaseSettingsSchema.extend({
  DATABASE_POOL_SIZE: integerSchema.min(2).default(10),
  PORT: integerSchema.min(0).max(65_535).default(3000),
  PUBLIC_BASE_URL: httpUrlSchema,
  APP_LINK_URL: z
    .string()
    .regex(/^[a-z][a-z\d+.-]*:\/\//, 'must start with a scheme, such as hemline://')
    .default('hemline://'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  MEDIA_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  WEATHER_URL: httpUrlSchema.optional(),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  CUTOUT_MODEL_PATH: z.string().optional(),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
  SIGN_IN_EMAILS_PER_IP: integerSchema.min(1).default(100),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type S3Config = {
  bucket: string;
  endpoint: string | undefined;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

export type Config = {
  databaseUrl: string;
  databasePoolSize: number;
  port: number;
  /** Has no trailing slash. */
  publicBaseUrl: string;
  /** Ends with a slash. */
  appLinkUrl: string;
  smtpUrl: string;
  mailFrom: string;
  media: { type: 'disk'; directory: string } | ({ type: 's3' } & S3Config);
  weatherUrl: string | undefined;
  pushGatewayUrl: string | undefined;
  cutoutModelPath: string | undefined;
  trustedProxyCount: number;
  signInEmailsPerIp: number;
  logLevel: string;
};

function createConfigError(problems: string[]): StartupError {
  return new StartupError(['Invalid configuration:', ...problems].join('\n  '));
}

/** Problems name the setting but never its value, which can hold a password. */
function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings);
  if (result.success) return result.data;
  throw createConfigError(
    result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return name in settings ? `${name}: ${message}` : `${name} is required`;
    }),
  );
}

function getMediaConfig(settings: z.infer<typeof settingsSchema>): Config['media'] {
  if (!settings.S3_BUCKET) {
    if (!settings.MEDIA_DIRECTORY) throw createConfigError(['MEDIA_DIRECTORY or S3_BUCKET is required']);
    return { type: 'disk', directory: settings.MEDIA_DIRECTORY };
  }
  if (!settings.S3_ACCESS_KEY_ID || !settings.S3_SECRET_ACCESS_KEY) {
    throw createConfigError(['S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY are required with S3_BUCKET']);
  }
  return {
    type: 's3',
    bucket: settings.S3_BUCKET,
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  };
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseSettings(databaseSettingsSchema, environment).DATABASE_URL;
}

export function parseConfig(environment: Environment): Config {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    port: settings.PORT,
    publicBaseUrl: settings.PUBLIC_BASE_URL.replace(/\/+$/, ''),
    appLinkUrl: settings.APP_LINK_URL.replace(/\/?$/, '/'),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    media: getMediaConfig(settings),
    weatherUrl: settings.WEATHER_URL,
    pushGatewayUrl: settings.PUSH_GATEWAY_URL,
    cutoutModelPath: settings.CUTOUT_MODEL_PATH,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    signInEmailsPerIp: settings.SIGN_IN_EMAILS_PER_IP,
    logLevel: settings.LOG_LEVEL,
  };
}
