import type * as ApiClientModule from "@/lib/api/api-client";
import type * as QueueApiModule from "@/lib/upload-queue/queue-api";

const { default: NativeFormData } = jest.requireActual("react-native/Libraries/Network/FormData");

const send = jest.fn();
const setRequestHeader = jest.fn();

class FakeXmlHttpRequest {
  status = 201;
  responseText = "{}";
  onloadend = () => undefined;
  open = () => undefined;
  setRequestHeader = setRequestHeader;
  send(body: unknown) {
    send(body);
    this.onloadend();
  }
}

// axios reads both globals while it loads, so the modules under test are loaded afterwards.
Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: FakeXmlHttpRequest });
jest.resetModules();
const { createApiClient } = jest.requireActual<typeof ApiClientModule>("@/lib/api/api-client");
const { createQueueApi } = jest.requireActual<typeof QueueApiModule>(
  "@/lib/upload-queue/queue-api",
);

beforeAll(async () => {
  const client = createApiClient({
    apiUrl: "https://api.bluetick.test",
    sessionToken: "test-token",
    crashReporter: { recordError: jest.fn() },
  });
  await createQueueApi(client).uploadPhoto(
    {
      id: "photo-id",
      mode: "shelf",
      position: { lat: 38.25, lng: -85.75, accuracyMeters: 12 },
      suggestedBottleId: null,
      takenAt: "2027-01-09T12:00:00.000Z",
    },
    {
      file: { uri: "file:///documents/photo.jpg", name: "photo.jpg", type: "image/jpeg" },
      signal: new AbortController().signal,
      onProgress: jest.fn(),
    },
  );
});

test("the body holds a file part that React Native streams from its URI", () => {
  expect(send.mock.lastCall[0].getParts()).toContainEqual({
    fieldName: "file",
    uri: "file:///documents/photo.jpg",
    name: "photo.jpg",
    type: "image/jpeg",
    headers: {
      "content-disposition": 'form-data; name="file"; filename="photo.jpg"',
      "content-type": "image/jpeg",
    },
  });
});

test("the body holds the photo's fields as text", () => {
  expect(send.mock.lastCall[0].getParts().slice(0, -1)).toMatchObject([
    { fieldName: "id", string: "photo-id" },
    { fieldName: "mode", string: "shelf" },
    { fieldName: "lat", string: "38.25" },
    { fieldName: "lng", string: "-85.75" },
    { fieldName: "takenAt", string: "2027-01-09T12:00:00.000Z" },
  ]);
});

test("the request leaves Content-Type, with its boundary, to the native layer", () => {
  expect(setRequestHeader.mock.calls.map(([name]) => name)).toEqual(["Accept", "Authorization"]);
});
