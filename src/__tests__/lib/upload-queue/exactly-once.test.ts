import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";

import { ApiError } from "@/lib/api/api-error";

import type { Fault } from "./fake-queue-server";
import { advanceTime, CAPTURE_REQUEST, createTestPhone, HOUR_MS, REPORT } from "./test-phone";

interface Scenario {
  phone: Awaited<ReturnType<typeof createTestPhone>>;
  /** The camera files whose capture the app confirmed to the user. */
  confirmedUris: Set<string>;
}

type Event = [name: string, applyEvent: (scenario: Scenario, eventIndex: number) => unknown];

// A call into a killed process never settles, so the events do not await the queue.
function capturePhoto({ phone, confirmedUris }: Scenario, eventIndex: number) {
  const uri = `file:///cache/${eventIndex}.jpg`;
  phone.device.update({ nextPhotoUri: uri });
  void phone.queue
    .capturePhoto(CAPTURE_REQUEST)
    .then((photoId) => photoId && confirmedUris.add(uri));
}

function submitReports({ phone }: Scenario) {
  for (const { id, report, failure } of phone.getItems()) {
    if (!report && !failure) void phone.queue.submitReport(id, REPORT);
  }
}

function createFaultEvent(name: string, ...faults: Fault[]): Event {
  return [name, ({ phone }) => phone.server.faults.push(...faults)];
}

const eventArbitrary = fc.oneof(
  fc.constantFrom<Event>(["capture", capturePhoto], ["submit", submitReports]),
  fc.constantFrom<Event>(
    ["restart", ({ phone }) => phone.restartApp()],
    ["disconnect", ({ phone }) => phone.setOnline(false)],
    ["reconnect", ({ phone }) => phone.setOnline(true)],
  ),
  fc.constantFrom(
    createFaultEvent("timeout", "timeout"),
    createFaultEvent("lost response", "lostResponse"),
    createFaultEvent("success, then lost response", null, "lostResponse"),
    createFaultEvent(
      "rejection",
      new ApiError({ code: "photo_too_old", message: "Too old." }, 422),
    ),
    createFaultEvent("outage", ...Array(30).fill(new ApiError("unexpected_response", 503))),
  ),
  fc.oneof(
    fc
      .nat(8)
      .map((count): Event => [
        `kill after ${count} effects`,
        ({ phone }) => phone.killAfter(count),
      ]),
    fc
      .constantFrom(1000, 45_000, 30 * HOUR_MS)
      .map((ms): Event => [`wait ${ms} ms`, () => advanceTime(ms)]),
  ),
);

async function runScenario(events: Event[]) {
  await AsyncStorage.clear();
  const phone = await createTestPhone();
  const scenario = { phone, confirmedUris: new Set<string>() };
  const save = jest.spyOn(phone.adapters.photoFiles, "save");

  for (const [eventIndex, [, applyEvent]] of events.entries()) {
    await applyEvent(scenario, eventIndex);
    await advanceTime();
  }

  phone.server.faults.length = 0;
  await phone.restartApp();
  await phone.setOnline(true);
  submitReports(scenario);
  await advanceTime(2 * HOUR_MS);

  const getSourceUri = (photoId: string) =>
    save.mock.calls.find(([, name]) => name === `${photoId}.jpg`)?.[0];
  return { ...scenario, getSourceUri };
}

function assertForAnyEvents(checkEvents: (events: Event[]) => Promise<void>) {
  const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 60, size: "max" });
  return fc.assert(fc.asyncProperty(eventsArbitrary, checkEvents), {
    numRuns: 200,
    seed: 20270109,
  });
}

test("after any kills and network faults, each photo is reported once or visibly failed", () =>
  assertForAnyEvents(async (events) => {
    const { phone, confirmedUris, getSourceUri } = await runScenario(events);

    // A photo is both if the server accepted its report and no response ever arrived.
    const photoIds = new Set([
      ...phone.server.reports.keys(),
      ...phone.getItems().map(({ id }) => id),
    ]);
    const uris = [...photoIds].map(getSourceUri);
    expect(phone.getStatuses().filter((status) => status !== "failed")).toEqual([]);
    expect(uris).toEqual([...new Set(uris)]);
    expect(uris).toEqual(expect.arrayContaining([...confirmedUris]));
  }));

test("after a Retry of the failed photos, each photo is reported exactly once", () =>
  assertForAnyEvents(async (events) => {
    const { phone, confirmedUris, getSourceUri } = await runScenario(events);

    for (const { id } of phone.getItems()) await phone.queue.retryPhoto(id);
    submitReports({ phone, confirmedUris });
    await advanceTime();

    const uris = [...phone.server.reports.keys()].map(getSourceUri);
    expect(phone.getItems()).toEqual([]);
    expect(uris).toEqual([...new Set(uris)]);
    expect(uris).toEqual(expect.arrayContaining([...confirmedUris]));
  }));
