import { resizeImage } from "@/lib/adapters/resize-image";

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));

const SAVED_IMAGE = { uri: "file:///cache/encoded.jpg", width: 1200, height: 1600 };

beforeEach(() => {
  jest.clearAllMocks();
  mockImage.saveAsync.mockResolvedValue(SAVED_IMAGE);
});

it.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])("limits the longer edge when the image is %i by %i px", async (width, height, expectedSize) => {
  Object.assign(mockImage, { width, height });

  await resizeImage("file:///library/original.heic");

  expect(mockContext.resize.mock.calls).toEqual([[expectedSize]]);
});

it("re-encodes as JPEG without resizing when the image is within 1600 px", async () => {
  Object.assign(mockImage, { width: 1200, height: 1600 });

  const image = await resizeImage("file:///library/original.heic");

  expect(image).toEqual(SAVED_IMAGE);
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  expect(mockContext.resize).not.toHaveBeenCalled();
});
