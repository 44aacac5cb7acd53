// JavaScript, because Node starts a worker thread without the loaders that run TypeScript in development.
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';

const { data, width, height } = await decodeHeic({ buffer: workerData });
parentPort?.postMessage({ data, width, height }, [/** @type {ArrayBuffer} */ (data.buffer)]);
