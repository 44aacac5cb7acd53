import { parseConfig } from '../../src/config.ts';
import { createAppDependencies } from '../../src/dependencies.ts';
import { runMain } from '../../src/startupError.ts';
import { prepareDatabase } from '../database.ts';
import { loadDevEnvironment } from '../environment.ts';
import { createDemoSeeder, DEMO_EMAIL } from './seedDemoAccount.ts';

await runMain(async () => {
  const dependencies = createAppDependencies(parseConfig(loadDevEnvironment()));
  await prepareDatabase(dependencies.config.databaseUrl);
  await createDemoSeeder(dependencies)(DEMO_EMAIL);
  console.log(`${DEMO_EMAIL} is ready. Run "npm run dev" and choose "Sign in as demo".`);
  await dependencies.pool.end();
});
