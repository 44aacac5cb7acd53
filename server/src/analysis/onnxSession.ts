import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { InferenceSession, type Tensor } from 'onnxruntime-node';

/** Resolves a file in server/models, from both src/ and dist/. */
export function getModelPath(fileName: string): string {
  return fileURLToPath(new URL(`../../models/${fileName}`, import.meta.url));
}

export function getSessionOptions(threadCount = availableParallelism()): InferenceSession.SessionOptions {
  return {
    intraOpNumThreads: threadCount,
    // Memory patterns add 600 MB to ISNet's footprint and do not make it faster.
    enableMemPattern: false,
    // Idle threads that spin take cores from image encoding, the other sessions and the API.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  };
}

export function createOnnxSession(model: Uint8Array, threadCount?: number): Promise<InferenceSession> {
  return InferenceSession.create(model, getSessionOptions(threadCount));
}

/** Runs a model whose tensors are named `input` and `output`, and fetches only that output. */
export async function runOnnxSession(session: InferenceSession, input: Tensor): Promise<Float32Array> {
  const { output } = await session.run({ input }, ['output']);
  if (!(output?.data instanceof Float32Array)) {
    throw new TypeError(`Model output has type ${output?.type}; expected float32`);
  }
  return output.data;
}
