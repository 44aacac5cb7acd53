/** `npm run demo [-- <directory>]` seeds the demo account, and runs the directory's photos through the analyzer. */
import path from 'node:path';
import { parseConfig } from '../../src/config.ts';
import { createAppDependencies, type AppDependencies } from '../../src/dependencies.ts';
import { runMain } from '../../src/startupError.ts';
import { prepareDatabase } from '../database.ts';
import { loadDevEnvironment } from '../environment.ts';
import { importPhoto, listPhotoPaths } from './importPhotos.ts';
import { createDemoSeeder, DEMO_EMAIL } from './seedDemoAccount.ts';

async function importPhotos(
  dependencies: AppDependencies,
  userId: string,
  photoPaths: string[],
): Promise<void> {
  const { loadImageModels } = await import('../../src/analysis/imageModels.ts');
  const workerDependencies = {
    ...dependencies,
    ...(await loadImageModels(dependencies.config.cutoutModelPath)),
  };
  for (const photoPath of photoPaths) {
    console.log(`${path.basename(photoPath)}: ${await importPhoto(workerDependencies, userId, photoPath)}`);
  }
}

await runMain(async () => {
  const [directory] = process.argv.slice(2);
  // npm runs a script in its package's directory, and passes the caller's in INIT_CWD.
  const photoPaths = directory
    ? await listPhotoPaths(path.resolve(process.env.INIT_CWD ?? '', directory))
    : [];
  const dependencies = createAppDependencies(parseConfig(loadDevEnvironment()));
  await prepareDatabase(dependencies.config.databaseUrl);

  const userId = await createDemoSeeder(dependencies)(DEMO_EMAIL);
  if (photoPaths.length > 0) await importPhotos(dependencies, userId, photoPaths);
  console.log(`${DEMO_EMAIL} is ready. Run "npm run dev" and choose "Sign in as demo".`);
  await dependencies.pool.end();
});
