import path from 'node:path';
import { readServerEnvironment } from '../../dev/serverEnvironment';

export type AiImplementation = 'fake' | 'real';

export const TEST_DATABASE_PREFIX = 'hemline_e2e_';

/** The preview listens here and the two servers on the next two ports, so checkouts can run side by side. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

function getServerPort(aiImplementation: AiImplementation): number {
  return PREVIEW_PORT + (aiImplementation === 'fake' ? 1 : 2);
}

export function getServerUrl(aiImplementation: AiImplementation): string {
  return `http://localhost:${getServerPort(aiImplementation)}`;
}

/** Each server has its own database beside the developer's, and a media directory that Playwright empties. */
export function getServerEnvironment(aiImplementation: AiImplementation): Record<string, string> {
  const port = getServerPort(aiImplementation);
  const databaseUrl = new URL(readServerEnvironment().DATABASE_URL ?? '');
  databaseUrl.pathname = `${TEST_DATABASE_PREFIX}${port}`;
  return {
    PORT: String(port),
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: path.resolve(__dirname, '../../test-results', `media-${port}`),
    AI_IMPLEMENTATION: aiImplementation,
    PUBLIC_BASE_URL: getServerUrl(aiImplementation),
    APP_LINK_URL: `${PREVIEW_URL}/`,
  };
}
