import { isUtf8 } from "node:buffer";
import { readFile } from "node:fs/promises";
import { OperatorError } from "../operator-error";

/** Returns the file's text without a byte order mark. */
export async function readTextFile(path: string): Promise<string> {
  const bytes = await readFile(path).catch((cause: Error) => {
    throw new OperatorError(cause.message);
  });
  if (!isUtf8(bytes)) throw new OperatorError("the file is not UTF-8 text; save it as UTF-8");
  const text = new TextDecoder().decode(bytes);
  if (text.trim() === "") throw new OperatorError("the file is empty");
  return text;
}
