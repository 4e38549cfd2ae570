import type { Adapters } from "@/adapters/adapters";

import type { QueueApi } from "./queue-api";
import { STEP_FUNCTIONS } from "./queue-steps";
import type { QueueStore } from "./queue-store";
import { getNextStep, type QueuedPhoto, type Step } from "./queued-photo";
import { getChangesAfterError } from "./retry-policy";

interface Attempt {
  step: Step;
  controller: AbortController;
  completion: Promise<void>;
}

export interface QueueRunner {
  /** Runs the queue until every caller, app or background task, has called the returned function. */
  startQueue: (api: QueueApi) => () => void;
  /** Starts every step that is due, and sets a timer for the next one. */
  startDueSteps: () => void;
  /** Makes every waiting step due now. */
  skipDelays: () => Promise<void>;
  getAttempt: (photoId: string) => Attempt | undefined;
  waitUntilIdle: () => Promise<void>;
}

export function createQueueRunner(
  store: QueueStore,
  { connectivity, crashReporter, photoFiles }: Adapters,
): QueueRunner {
  const attempts = new Map<string, Attempt>();
  const apis: QueueApi[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runStep(
    photo: QueuedPhoto,
    step: Step,
    api: QueueApi,
    signal: AbortSignal,
  ): Promise<void> {
    let wasOffline = false;
    const unsubscribe = connectivity.subscribe((isOnline) => (wasOffline ||= !isOnline));
    try {
      await STEP_FUNCTIONS[step](photo, { api, photoFiles, signal, store });
    } catch (error) {
      if (signal.aborted) return;
      await store.updatePhoto(photo.id, getChangesAfterError({ photo, step, error, wasOffline }));
    } finally {
      unsubscribe();
    }
  }

  function startAttempt(photo: QueuedPhoto, step: Step, api: QueueApi): void {
    // Parallel uploads would share a weak signal and all time out.
    const isUploading = [...attempts.values()].some((attempt) => attempt.step === "upload");
    if (step === "upload" && isUploading) return;

    const controller = new AbortController();
    const completion = runStep(photo, step, api, controller.signal)
      .catch(crashReporter.recordError)
      .finally(() => {
        attempts.delete(photo.id);
        startDueSteps();
      });
    attempts.set(photo.id, { step, controller, completion });
  }

  function startDueSteps(): void {
    clearTimeout(timer);
    const api = apis.at(-1);
    if (!api || !connectivity.isOnline()) return;

    const delaysMs: number[] = [];
    for (const photo of store.getState().photos) {
      const step = getNextStep(photo);
      if (step === null || attempts.has(photo.id)) continue;
      const delayMs = (photo.nextAttemptAtMs ?? 0) - Date.now();
      if (delayMs > 0) delaysMs.push(delayMs);
      else startAttempt(photo, step, api);
    }
    if (delaysMs.length > 0) timer = setTimeout(startDueSteps, Math.min(...delaysMs));
  }

  async function skipDelays(): Promise<void> {
    await store.loading;
    const photos = store.getState().photos.map((photo) => ({ ...photo, nextAttemptAtMs: null }));
    await store.saveState({ photos }).finally(startDueSteps);
  }

  function startQueue(api: QueueApi): () => void {
    apis.push(api);
    const unsubscribe = connectivity.subscribe(
      () => void skipDelays().catch(crashReporter.recordError),
    );
    store.loading.then(startDueSteps, crashReporter.recordError);

    return () => {
      unsubscribe();
      apis.splice(apis.indexOf(api), 1);
      if (apis.length > 0) return;
      clearTimeout(timer);
      attempts.forEach(({ controller }) => controller.abort());
    };
  }

  async function waitUntilIdle(): Promise<void> {
    await store.loading;
    while (attempts.size > 0) {
      await Promise.all([...attempts.values()].map(({ completion }) => completion));
    }
  }

  return {
    startQueue,
    startDueSteps,
    skipDelays,
    getAttempt: (photoId) => attempts.get(photoId),
    waitUntilIdle,
  };
}
