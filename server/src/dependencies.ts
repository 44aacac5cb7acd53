import type pg from 'pg';
import type { Logger } from 'pino';
import type { GarmentAnalyzer } from './analysis/garmentAnalyzer.ts';
import { systemClock, type Clock } from './clock.ts';
import type { Config } from './config.ts';
import { createPool } from './database/pool.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer, type Mailer } from './mail/mailer.ts';
import { createDiskMediaStorage } from './media/diskMediaStorage.ts';
import type { MediaStorage } from './media/mediaStorage.ts';
import { createS3MediaStorage } from './media/s3MediaStorage.ts';
import { createPushSender, type PushSender } from './notifications/pushSender.ts';
import { createBuiltInStylist } from './stylist/builtInStylist.ts';
import type { Stylist } from './stylist/stylist.ts';
import type { TryOnRenderer } from './tryOn/tryOnRenderer.ts';
import { createHttpWeatherProvider } from './weather/httpWeatherProvider.ts';
import type { WeatherProvider } from './weather/weatherProvider.ts';

export type AppDependencies = {
  config: Config;
  logger: Logger;
  clock: Clock;
  pool: pg.Pool;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  weatherProvider: WeatherProvider;
  stylist: Stylist;
  pushSender: PushSender;
};

/** Only the worker process loads these. */
export type ImageModels = { garmentAnalyzer: GarmentAnalyzer; tryOnRenderer: TryOnRenderer };

export type WorkerDependencies = AppDependencies & ImageModels;

/** The production implementations. */
export function createAppDependencies(
  config: Config,
  logger = createLogger(config.logLevel),
): AppDependencies {
  const { media } = config;
  return {
    config,
    logger,
    clock: systemClock,
    pool: createPool(config.databaseUrl, config.databasePoolSize, logger),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    mediaStorage: media.type === 's3' ? createS3MediaStorage(media) : createDiskMediaStorage(media.directory),
    weatherProvider: createHttpWeatherProvider(config.weatherUrl),
    stylist: createBuiltInStylist(),
    pushSender: createPushSender(config.pushGatewayUrl, logger),
  };
}
