import type {
  CatalogBottle,
  Detection,
  LabelRecognizer,
  PhotoMode,
} from "../src/recognition/label-recognizer";
import { getShelfBoxes } from "./render-photo";
import { listPricedBourbons } from "./sample-photos";

export const FAKE_SCENARIOS = ["fixed", "eighteen", "unknown_label", "empty", "failure"] as const;
type FakeScenario = (typeof FAKE_SCENARIOS)[number];

const OVER_LIMIT_DETECTION_COUNT = 18;
const SINGLE_BOX: Detection["box"] = [0.2, 0.05, 0.6, 0.8];

interface Reading {
  label: string;
  candidateNames: string[];
  priceCents: number;
  confidence: number;
}

function createReading(name: string, priceCents: number, confidence: number): Reading {
  return { label: name, candidateNames: [name], priceCents, confidence };
}

const FIXED_READINGS: Reading[] = [
  createReading("Eagle Rare 10 Year", 4499, 0.97),
  createReading("Buffalo Trace", 2799, 0.94),
  {
    label: "Weller",
    candidateNames: ["Weller Antique 107", "Weller Full Proof"],
    priceCents: 5999,
    confidence: 0.52,
  },
  createReading("Sazerac Rye", 3299, 0.88),
];

/** Ignores the image and returns the fixed detections of its scenario. */
export class FakeLabelRecognizer implements LabelRecognizer {
  scenario: FakeScenario = "fixed";
  private bottles: CatalogBottle[] = [];

  setCatalog(bottles: CatalogBottle[]): void {
    this.bottles = bottles;
  }

  async recognizePhoto(_image: Buffer, mode: PhotoMode): Promise<Detection[]> {
    const readings = mode === "single" ? this.listReadings().slice(0, 1) : this.listReadings();
    const boxes = mode === "shelf" ? getShelfBoxes(readings.length) : [];
    return readings.map(({ candidateNames, ...reading }, index) => {
      const candidates = candidateNames.flatMap(
        (name) => this.bottles.find((bottle) => bottle.name === name) ?? [],
      );
      return {
        ...reading,
        brand: candidates[0]?.brand ?? null,
        proof: candidates[0]?.proof ?? null,
        box: boxes[index] ?? SINGLE_BOX,
        candidateIds: candidates.map((bottle) => bottle.id),
      };
    });
  }

  private listReadings(): Reading[] {
    switch (this.scenario) {
      case "fixed":
        return FIXED_READINGS;
      case "eighteen":
        return listPricedBourbons(this.bottles, OVER_LIMIT_DETECTION_COUNT).map((bottle, index) =>
          createReading(bottle.name, bottle.priceCents, 0.8 + index / 100),
        );
      case "unknown_label":
        return [
          {
            label: "Copper Hollow Small Batch",
            candidateNames: [],
            priceCents: 3899,
            confidence: 0,
          },
        ];
      case "empty":
        return [];
      case "failure":
        throw new Error("the scenario is failure");
    }
  }
}
