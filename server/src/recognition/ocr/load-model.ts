import { readFile } from "node:fs/promises";
import { InferenceSession, Tensor } from "onnxruntime-node";
import { simplifyModel } from "./simplify-model";

/** Blue, green and red planes of one image, normalized for a model. */
export interface ModelInput {
  planes: Float32Array;
  width: number;
  height: number;
}

export type Model = (input: ModelInput) => Promise<Float32Array>;

export async function loadModel(modelPath: string): Promise<Model> {
  const modelBytes = simplifyModel(await readFile(modelPath));

  const session = await InferenceSession.create(modelBytes, {
    // More threads cost more CPU per photo; throughput comes from more worker processes.
    intraOpNumThreads: 1,
    // A memory pattern is planned per input shape, and nearly every input has a new shape.
    enableMemPattern: false,
  });
  return async ({ planes, width, height }) => {
    const outputs = await session.run({ x: new Tensor(planes, [1, 3, height, width]) });
    const data = Object.values(outputs)[0]?.data;
    if (!(data instanceof Float32Array)) throw new Error(`${modelPath} has no float32 output`);
    return data;
  };
}
