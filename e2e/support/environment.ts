/** The preview listens here and the dev server on the next port, so that checkouts can run side by side. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const SERVER_PORT = PREVIEW_PORT + 1;
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
