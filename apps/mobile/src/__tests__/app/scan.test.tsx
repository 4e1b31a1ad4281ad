import { screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { LABEL_FAILURE_MESSAGE, LABEL_TIMEOUT_MS } from "@/lib/scan/read-label";
import { CAPTURED_IMAGE, FakeCamera } from "../../../../../dev/fakes/fake-camera";
import { renderApp } from "../helpers/render-app";
import { advanceTime, chooseOption, enterText, pressButton } from "../helpers/screen-actions";
import { silenceHandledErrors } from "../helpers/silence-handled-errors";

silenceHandledErrors();

function renderScanScreen(query = "") {
  return renderApp({ initialUrl: `/scan${query}` });
}

describe("suggestions", () => {
  it("stores nothing until the user saves", async () => {
    const app = await renderScanScreen();

    await pressButton("Take photo");

    expect(screen.getByLabelText("Producer")).toHaveDisplayValue("Casa Ribera");
    expect(app.storage.writtenKeys).toEqual([]);
  });

  it("removes the mark from a suggested field only when that field is edited", async () => {
    await renderScanScreen();
    await pressButton("Take photo");

    await enterText("Producer", "Casa Rivera");

    expect(screen.queryByLabelText("Producer is suggested")).not.toBeOnTheScreen();
    expect(screen.getByLabelText("Vintage is suggested")).toBeOnTheScreen();
  });

  it("saves the bottle with its photo and the source scan", async () => {
    const app = await renderScanScreen();
    await pressButton("Take photo");

    await chooseOption("Red");
    await pressButton("Save");

    expect(await app.readStoredEntries()).toMatchObject([
      { bottle: { source: "scan", vintage: 2019 }, photos: [{ width: 1200 }] },
    ]);
  });

  it("asks before an unedited scan is discarded", async () => {
    await renderScanScreen();
    await pressButton("Take photo");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("a label that cannot be read", () => {
  it.each(["failure", "blank", "timeout"] as const)(
    "opens the form with the photo on %s",
    async (outcome) => {
      const app = await renderScanScreen();
      app.labelReader.outcome = outcome;

      await pressButton("Take photo");
      if (outcome === "timeout") await advanceTime(LABEL_TIMEOUT_MS);

      expect(screen.getByText(LABEL_FAILURE_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByRole("button", { name: "Photo 1" })).toBeOnTheScreen();
    },
  );

  it("discards a result that arrives after the timeout", async () => {
    const app = await renderScanScreen();
    app.labelReader.latencyMs = LABEL_TIMEOUT_MS + 1000;

    await pressButton("Take photo");
    await advanceTime(LABEL_TIMEOUT_MS + 2000);

    expect(screen.getByLabelText("Producer")).toHaveDisplayValue("");
  });
});

it("returns to the camera and deletes the photo when reading is canceled", async () => {
  const app = await renderScanScreen();
  const deleteTemporaryFile = jest.spyOn(app.photoFiles, "deleteTemporaryFile");
  app.labelReader.latencyMs = 3000;
  await pressButton("Take photo");

  await pressButton("Cancel");
  await advanceTime(3000);

  expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
  expect(deleteTemporaryFile).toHaveBeenCalledWith(CAPTURED_IMAGE.uri);
});

it("keeps the purchase date and currency for the next scan", async () => {
  await renderScanScreen("?currency=EUR&purchaseDate=2024-03-01");
  await pressButton("Take photo");
  await chooseOption("Red");

  await pressButton("Save & scan next");
  await pressButton("Take photo");

  expect(screen.getByRole("button", { name: "Currency: EUR" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Purchase date: 1 Mar 2024" })).toBeOnTheScreen();
});

it("shows the camera when the user returns from Settings with permission", async () => {
  const camera = new FakeCamera(false);
  await renderApp({ initialUrl: "/scan", services: { camera } });
  await pressButton("Open Settings");

  camera.isPermissionGranted = true;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");
  await advanceTime();

  expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
});

describe("Read label in the form", () => {
  async function renderFormAfterOfflineScan() {
    const app = await renderScanScreen();
    app.network.setOnline(false);
    await pressButton("Take photo");
    return app;
  }

  async function readFirstPhoto() {
    await pressButton("Photo 1");
    await pressButton("Read label");
  }

  it("fills only the empty fields, offline too", async () => {
    await renderFormAfterOfflineScan();
    await enterText("Producer", "My own spelling");

    await readFirstPhoto();

    expect(screen.getByLabelText("Producer")).toHaveDisplayValue("My own spelling");
    expect(screen.getByLabelText("Vintage")).toHaveDisplayValue("2019");
  });

  it("sets the kind and type when the user has chosen neither", async () => {
    const app = await renderFormAfterOfflineScan();
    app.labelReader.outcome = "whiskey";

    await readFirstPhoto();

    expect(screen.getByRole("radio", { name: "Scotch single malt" })).toBeChecked();
    expect(screen.getByLabelText("Proof")).toHaveDisplayValue("92");
  });

  it("keeps the type and size that the user has chosen", async () => {
    const app = await renderFormAfterOfflineScan();
    app.labelReader.outcome = "whiskey";
    await chooseOption("Red");
    await chooseOption("375 ml");

    await readFirstPhoto();

    expect(screen.getByRole("radio", { name: "Red" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "375 ml" })).toBeChecked();
  });
});
