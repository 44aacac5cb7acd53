import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.ts';
import { parseConfig, type Environment } from '../src/config.ts';
import { createAppDependencies, type AppDependencies, type ImageModels } from '../src/dependencies.ts';
import { handleError } from '../src/http/errorHandler.ts';
import { startHttpServer } from '../src/process/httpServer.ts';
import { stopOnShutdown } from '../src/process/shutdown.ts';
import { forkWorker, runWorker } from '../src/process/workerProcess.ts';
import { runMain } from '../src/startupError.ts';
import { prepareDatabase } from './database.ts';
import { createDemoRouter } from './demo/routes.ts';
import { loadDevEnvironment, PLACEHOLDER_SMTP_URL } from './environment.ts';
import { createFakeImageModels } from './fakes/fakeImageModels.ts';
import { createFakeStylist } from './fakes/fakeStylist.ts';
import { createFakeWeatherProvider, createFakeWeatherRouter } from './fakes/fakeWeatherProvider.ts';
import { createMailRouter } from './mail/routes.ts';
import { startSmtpSink } from './mail/smtpSink.ts';
import { createPushRouter } from './push/routes.ts';

const CORS_MAX_AGE_SECONDS = 3600;

const environment: Environment = loadDevEnvironment();
const usesFakeAi = environment.AI_IMPLEMENTATION === 'fake';
const fakeWeatherProvider = createFakeWeatherProvider();

function createDevDependencies(): AppDependencies {
  const dependencies = createAppDependencies(parseConfig(environment));
  return {
    ...dependencies,
    stylist: usesFakeAi ? createFakeStylist() : dependencies.stylist,
    weatherProvider: dependencies.config.weatherUrl ? dependencies.weatherProvider : fakeWeatherProvider,
  };
}

async function loadDevImageModels(cutoutModelPath: string | undefined): Promise<ImageModels> {
  if (usesFakeAi) return createFakeImageModels();
  const { loadImageModels } = await import('../src/analysis/imageModels.ts');
  return loadImageModels(cutoutModelPath);
}

async function runDevWorker(): Promise<void> {
  const dependencies = createDevDependencies();
  await runWorker({ ...dependencies, ...(await loadDevImageModels(dependencies.config.cutoutModelPath)) });
}

async function runDevServer(): Promise<void> {
  const smtpSink = await startSmtpSink();
  if (environment.SMTP_URL === PLACEHOLDER_SMTP_URL) environment.SMTP_URL = smtpSink.url;
  const dependencies = createDevDependencies();
  const { config, logger, pool } = dependencies;
  await prepareDatabase(config.databaseUrl);

  const app = express()
    // The browser preview is served from another port.
    .use(cors({ maxAge: CORS_MAX_AGE_SECONDS, exposedHeaders: 'Content-Disposition' }))
    .use(createMailRouter(smtpSink.emails))
    .use(createFakeWeatherRouter(fakeWeatherProvider))
    .use(createPushRouter())
    .use(createDemoRouter(dependencies))
    .use(createApp(dependencies))
    .use(handleError);
  const server = await startHttpServer(app, config.port);
  const worker = forkWorker(import.meta.url, environment, logger);
  stopOnShutdown(logger, async () => {
    await Promise.all([server.stop(), worker.stop()]);
    await Promise.all([smtpSink.stop(), pool.end()]);
  });
  console.log(`Hemline API: ${config.publicBaseUrl}\nDev inbox:   http://localhost:${server.port}/dev/mail`);
}

await runMain(process.argv[2] === 'worker' ? runDevWorker : runDevServer);
