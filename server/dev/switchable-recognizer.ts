import type { LabelRecognizer } from "../src/recognition/label-recognizer";
import { createOcrLabelRecognizer } from "../src/recognition/ocr-label-recognizer";
import { FAKE_SCENARIOS, FakeLabelRecognizer } from "./fake-label-recognizer";

export const SCENARIOS = ["real", ...FAKE_SCENARIOS] as const;

export interface SwitchableRecognizer extends LabelRecognizer {
  setScenario(scenario: (typeof SCENARIOS)[number]): void;
}

/** The real recognizer, until the developer panel or a test selects a fake scenario. */
export async function createSwitchableRecognizer(): Promise<SwitchableRecognizer> {
  const realRecognizer = await createOcrLabelRecognizer();
  const fakeRecognizer = new FakeLabelRecognizer();
  let activeRecognizer = realRecognizer;
  return {
    setCatalog(bottles) {
      realRecognizer.setCatalog(bottles);
      fakeRecognizer.setCatalog(bottles);
    },
    recognizePhoto: (image, mode) => activeRecognizer.recognizePhoto(image, mode),
    setScenario(scenario) {
      activeRecognizer = scenario === "real" ? realRecognizer : fakeRecognizer;
      if (scenario !== "real") fakeRecognizer.scenario = scenario;
    },
  };
}
