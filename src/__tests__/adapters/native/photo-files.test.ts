import { photoFiles } from "@/adapters/native/photo-files";

const mockPaths = { document: "" };
const mockUris = new Set<string>();
const mockImage = {
  width: 0,
  height: 0,
  release: jest.fn(),
  saveAsync: jest.fn(async () => ({ uri: "file:///cache/encoded.jpg" })),
};
const mockContext = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => mockImage };

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));

jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join("/");
    }
    get exists() {
      return mockUris.has(this.uri);
    }
    create() {
      mockUris.add(this.uri);
    }
    delete() {
      if (!mockUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    async move({ uri }: Entry) {
      if (!mockUris.has(uri.replace(/\/[^/]+$/, ""))) throw new Error(`${uri} has no directory`);
      mockUris.add(uri);
    }
  }
  return {
    Directory: Entry,
    File: Entry,
    get Paths() {
      return mockPaths;
    },
  };
});

function savePhoto(width = 4032, height = 3024) {
  Object.assign(mockImage, { width, height });
  return photoFiles.save("file:///cache/camera.heic", "photo.jpg", 1600);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockUris.clear();
  mockPaths.document = "file:///documents";
});

test("moves the encoded photo into the document directory", async () => {
  await savePhoto();

  expect(mockUris).toContain("file:///documents/photos/photo.jpg");
});

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])("limits the longer side of a %i x %i photo", async (width, height, expectedSize) => {
  await savePhoto(width, height);

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test("re-encodes a small photo as JPEG without enlarging it", async () => {
  await savePhoto(1600, 1200);

  expect(mockContext.resize).not.toHaveBeenCalled();
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

test("resolves a file against the document directory's current path", async () => {
  await savePhoto();

  mockPaths.document = "file:///after-update";

  expect(photoFiles.getFilePart("photo.jpg")).toEqual({
    uri: "file:///after-update/photos/photo.jpg",
    name: "photo.jpg",
    type: "image/jpeg",
  });
});

test("removes a file", async () => {
  await savePhoto();

  await photoFiles.remove("photo.jpg");

  expect(photoFiles.exists("photo.jpg")).toBe(false);
});

test("ignores the removal of a missing file", async () => {
  await expect(photoFiles.remove("missing.jpg")).resolves.toBeUndefined();
});
