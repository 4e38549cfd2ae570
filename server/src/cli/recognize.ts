import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { readBundledBottles } from "../recognition/bundled-bottles";
import { PHOTO_MODES } from "../recognition/label-recognizer";
import { createOcrLabelRecognizer } from "../recognition/ocr-label-recognizer";

const { values: options, positionals: files } = parseArgs({
  options: { mode: { type: "string" } },
  strict: false,
});
const mode = PHOTO_MODES.find((photoMode) => photoMode === options.mode);
if (!mode || files.length === 0 || Object.keys(options).length > 1) {
  console.error("Usage: npm run recognize -- --mode single|shelf FILE...");
  process.exit(1);
}

const bottles = readBundledBottles();
const candidatesById = new Map(
  bottles.map(({ id, name, brand, category, proof, sizeMl }) => [
    id,
    { id, name, brand, category, proof, sizeMl },
  ]),
);
const recognizer = await createOcrLabelRecognizer();
recognizer.setCatalog(bottles);

for (const file of files) {
  try {
    // npm runs scripts in the package directory; INIT_CWD is where the command was typed.
    const photo = await readFile(resolve(process.env.INIT_CWD ?? ".", file));
    const detections = (await recognizer.recognizePhoto(photo, mode)).map(
      ({ candidateIds, ...detection }) => ({
        ...detection,
        candidates: candidateIds.map((id) => candidatesById.get(id)),
      }),
    );
    console.log(JSON.stringify({ file, detections }));
  } catch (error) {
    console.error(`Cannot recognize ${file}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
