import onnxProto, { type onnx } from "onnx-proto";

const { AttributeProto, ModelProto, NodeProto, TensorProto } = onnxProto.onnx;

/** PP-OCR's export spells hard swish as x * clip(x + 3, 0, 6) / 6. */
const HARD_SWISH_OPERATORS = "Add Clip Mul Div";
const SCALE_AND_SHIFT_OPERATORS = "Mul Add";

function createHardSwish(input: string, output: string): onnx.INodeProto[] {
  const gate = `${output}.gate`;
  const alpha = { name: "alpha", type: AttributeProto.AttributeType.FLOAT, f: 1 / 6 };
  return [
    { opType: "HardSigmoid", input: [input], output: [gate], attribute: [alpha] },
    { opType: "Mul", input: [input, gate], output: [output] },
  ];
}

/** A batch normalization with mean 0 and variance 1 computes x * scale + shift in one operator. */
function createScaleAndShift(
  input: string,
  output: string,
  { scale, shift, channelCount }: { scale: number; shift: number; channelCount: number },
): onnx.INodeProto[] {
  const parameters = Object.entries({ scale, shift, mean: 0, variance: 1 }).map(([name, value]) => {
    const floatData = new Array<number>(channelCount).fill(value);
    const tensor = { dataType: TensorProto.DataType.FLOAT, dims: [channelCount], floatData };
    const attribute = { name: "value", type: AttributeProto.AttributeType.TENSOR, t: tensor };
    return { opType: "Constant", output: [`${output}.${name}`], attribute: [attribute] };
  });
  return [
    ...parameters,
    {
      opType: "BatchNormalization",
      input: [input, ...parameters.flatMap((parameter) => parameter.output)],
      output: [output],
      attribute: [{ name: "epsilon", type: AttributeProto.AttributeType.FLOAT, f: 0 }],
    },
  ];
}

function simplifyNodes(nodes: onnx.NodeProto[]): onnx.INodeProto[] {
  const constants = nodes.filter((node) => node.opType === "Constant");
  const pendingNodes = nodes.filter((node) => node.opType !== "Constant");
  const tensorsByName = new Map(constants.map((node) => [node.output[0], node.attribute[0]?.t]));
  const readScalar = (name: string | undefined): number | null => {
    const bytes = tensorsByName.get(name)?.rawData;
    return bytes?.length === 4 ? Buffer.from(bytes).readFloatLE() : null;
  };
  /** Removes the next `nodeCount` nodes and returns the name of their output. */
  const consumeNodes = (nodeCount: number): string =>
    pendingNodes.splice(0, nodeCount).at(-1)?.output[0] ?? "";

  const simplifiedNodes: onnx.INodeProto[] = [];
  let channelCount = 0;
  for (let [node] = pendingNodes; node; [node] = pendingNodes) {
    const operators = pendingNodes
      .slice(0, 4)
      .map(({ opType }) => opType)
      .join(" ");
    const [firstInput = "", secondInput = ""] = node.input;
    const [scale, shift] = [readScalar(firstInput), readScalar(pendingNodes[1]?.input[1])];
    if (node.opType === "Conv") channelCount = Number(tensorsByName.get(secondInput)?.dims?.[0]);

    if (operators === HARD_SWISH_OPERATORS) {
      simplifiedNodes.push(...createHardSwish(firstInput, consumeNodes(4)));
    } else if (
      operators.startsWith(SCALE_AND_SHIFT_OPERATORS) &&
      scale !== null &&
      shift !== null
    ) {
      const parameters = { scale, shift, channelCount };
      simplifiedNodes.push(...createScaleAndShift(secondInput, consumeNodes(2), parameters));
    } else {
      simplifiedNodes.push(...pendingNodes.splice(0, 1));
    }
  }
  const usedNames = new Set(simplifiedNodes.flatMap((node) => node.input));
  return [...constants.filter((node) => usedNames.has(node.output[0])), ...simplifiedNodes];
}

/**
 * Restates a PP-OCRv4 graph with equivalent operators that ONNX Runtime can fuse into its
 * convolutions. As exported, more than half of the inference time goes to element-wise arithmetic
 * and to changing the memory layout around it.
 */
export function simplifyModel(modelBytes: Uint8Array): Uint8Array {
  const model = ModelProto.decode(modelBytes);
  const nodes = (model.graph?.node ?? []).map((node) => NodeProto.create(node));
  model.graph = { ...model.graph, node: simplifyNodes(nodes) };
  return ModelProto.encode(model).finish();
}
