import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp, { type Sharp } from 'sharp';

type DecodedImage = { data: Uint8ClampedArray; width: number; height: number };

let previousDecoding: Promise<unknown> = Promise.resolve();

async function decodeInThread(file: Buffer): Promise<DecodedImage> {
  const thread = new Worker(new URL('heicDecoderThread.js', import.meta.url), {
    workerData: file,
    execArgv: [],
  });
  const [image] = await once(thread, 'message');
  return image;
}

/**
 * sharp cannot decode HEIC. The WebAssembly decoder would block the event loop and needs hundreds of
 * megabytes, so it runs in a thread, one file at a time.
 */
export async function openHeicImage(file: Buffer): Promise<Sharp> {
  const decoding = previousDecoding.then(() => decodeInThread(file));
  previousDecoding = decoding.then(
    () => undefined,
    () => undefined,
  );
  const { data, width, height } = await decoding;
  return sharp(data, { raw: { width, height, channels: 4 } });
}
