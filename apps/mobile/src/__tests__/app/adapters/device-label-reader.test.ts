import { recognizeText } from "expo-mlkit-ocr";
import { deviceLabelReader } from "@/lib/adapters/device-label-reader";

jest.mock("expo-mlkit-ocr", () => ({ recognizeText: jest.fn() }));

const BOX = { x: 10, y: 20, width: 300, height: 80 };

/** Untyped, because Android's results do not always match the library's types. */
function mockBlocks(text: string, blocks: { lines: object[] }[]) {
  const mock: jest.Mock = jest.mocked(recognizeText);
  mock.mockResolvedValue({ text, blocks });
}

it("flattens the lines of all blocks", async () => {
  mockBlocks("CASA\n2019", [
    { lines: [{ text: "CASA", boundingBox: BOX, elements: [] }] },
    { lines: [{ text: "2019", boundingBox: BOX, elements: [] }] },
  ]);

  expect(await deviceLabelReader.read("file:///label.jpg")).toEqual({
    rawText: "CASA\n2019",
    lines: [
      { text: "CASA", boundingBox: BOX },
      { text: "2019", boundingBox: BOX },
    ],
  });
});

it("keeps the text of a line whose bounding box is empty", async () => {
  mockBlocks("CASA", [{ lines: [{ text: "CASA", boundingBox: {}, elements: [] }] }]);

  expect((await deviceLabelReader.read("file:///label.jpg")).lines).toEqual([{ text: "CASA" }]);
});

it("returns no lines for an image without text", async () => {
  mockBlocks("", []);

  expect(await deviceLabelReader.read("file:///label.jpg")).toEqual({ rawText: "", lines: [] });
});
