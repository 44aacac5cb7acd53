// onnxruntime-node blocks the thread that calls it. ISNet runs here so that the worker process can encode
// one photo while the next is in the model. This file is JavaScript because tsx does not load in threads.
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { InferenceSession, Tensor } from 'onnxruntime-node';

/** @type {import('./matteModel.ts').MatteThreadData} */
const { modelPaths, sessionOptions, size } = workerData;
const pixelCount = size * size;

const session = await InferenceSession.create(
  Buffer.concat(modelPaths.map((path) => readFileSync(path))),
  sessionOptions,
);

/** @param {Uint8Array} pixels Interleaved RGB. */
async function computeCoverage(pixels) {
  const planes = new Float32Array(3 * pixelCount);
  for (let channel = 0; channel < 3; channel++) {
    for (let index = 0; index < pixelCount; index++) {
      planes[channel * pixelCount + index] = (Number(pixels[index * 3 + channel]) - 128) / 256;
    }
  }
  const input = new Tensor('float32', planes, [1, 3, size, size]);
  const { output } = await session.run({ input }, ['output']);
  if (!(output?.data instanceof Float32Array)) {
    throw new TypeError(`Model output has type ${output?.type}; expected float32`);
  }
  const fractions = output.data;
  const coverage = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) coverage[index] = Number(fractions[index]) * 255 + 0.5;
  return coverage;
}

/** @param {import('./matteModel.ts').MatteRequest} request */
async function answerRequest({ pixels, replyPort }) {
  replyPort.postMessage(await computeCoverage(pixels).catch((error) => new Error(String(error))));
}

// Without the chain, a finished matte's reply could wait behind the next inference.
let lastReply = Promise.resolve();
parentPort?.on('message', (request) => {
  lastReply = lastReply.then(() => answerRequest(request));
});
parentPort?.postMessage('ready');
