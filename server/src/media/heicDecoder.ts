import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { crc32, deflateSync } from 'node:zlib';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '../limits.ts';
import { resizeToFit } from './imageEncoding.ts';

type DecodedImage = { data: Uint8ClampedArray; width: number; height: number };

/** The signature and the IHDR chunk, after which the PNG format expects the profile. */
const PNG_HEADER_BYTES = 33;

const runExclusively = pLimit(1);

async function decodeInThread(file: Buffer): Promise<DecodedImage> {
  const thread = new Worker(new URL('heicDecoderThread.js', import.meta.url), {
    workerData: file,
    execArgv: [],
  });
  const [image] = await once(thread, 'message');
  return image;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** sharp reads a source profile only from a file, so the pixels become a PNG with an iCCP chunk. */
async function assignIccProfile(image: Sharp, iccProfile: Buffer): Promise<Sharp> {
  const png = await resizeToFit(image, LIMITS.imageSidePixels).png({ compressionLevel: 0 }).toBuffer();
  // The profile's name, its terminator, and compression method 0.
  const chunkData = Buffer.concat([Buffer.from('icc\0\0'), deflateSync(iccProfile)]);
  const typeAndData = Buffer.concat([Buffer.from('iCCP'), chunkData]);
  const chunk = [encodeUint32(chunkData.length), typeAndData, encodeUint32(crc32(typeAndData))];
  return sharp(Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), ...chunk, png.subarray(PNG_HEADER_BYTES)]));
}

/**
 * sharp cannot decode HEIC. The WebAssembly decoder would block the event loop and needs hundreds of
 * megabytes, so it runs in a thread, one file at a time. It does not apply the file's `iccProfile`.
 */
export async function openHeicImage(file: Buffer, iccProfile: Buffer | undefined): Promise<Sharp> {
  const { data, width, height } = await runExclusively(() => decodeInThread(file));
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  return iccProfile ? assignIccProfile(image, iccProfile) : image;
}
