import { chooseOption, fillFields, getControl, saveBottleForm, tapButton } from "../user-actions";
import { drawLabelImage } from "./label-image";
import type { ScreenFlow } from "./screen-flow";
import {
  chooseFile,
  dismissSheet,
  openSampleBottle,
  scrollToText,
  tapButtons,
  waitForText,
} from "./step-actions";

export const BOTTLE_FLOWS: ScreenFlow[] = [
  {
    name: "bottle detail",
    path: "/",
    stepsByStateName: {
      "bottle-detail": (page) => openSampleBottle(page, "Hollow Creek"),
      "bottle-detail-tasting-log": (page) => scrollToText(page, "Tasting log"),
      "bottle-share-dialog": (page) => tapButton(page, "Share"),
      "bottle-actions-sheet": (page) => tapButtons(page, "Cancel", "More actions"),
      "bottle-delete-dialog": (page) => tapButton(page, "Delete bottle"),
      "bottle-edit": (page) => tapButtons(page, "Cancel", "Edit"),
      "bottle-duplicate-dialog": async (page) => {
        await tapButtons(page, "Close", "More actions", "Add another like this", "Save");
        await waitForText(page, "Increase quantity");
      },
    },
  },
  {
    name: "finished bottle",
    path: "/",
    stepsByStateName: {
      "bottle-finished-toast": async (page) => {
        await openSampleBottle(page, "Iron Mill");
        await chooseOption(page, "Empty");
      },
    },
  },
  {
    name: "bottle form",
    path: "/bottles/new?failWrites=true",
    stepsByStateName: {
      "bottle-form-blank": (page) => waitForText(page, "New bottle"),
      "bottle-form-photo-sheet": (page) => tapButton(page, "Add a photo"),
      "bottle-form-more-details": async (page) => {
        await dismissSheet(page);
        await tapButton(page, "More details");
        await scrollToText(page, "Size (ml)");
      },
      "currency-picker": (page) => tapButton(page, /^Currency/),
      "date-picker": async (page) => {
        await chooseOption(page, /^USD/);
        await tapButton(page, /^Purchase date/);
      },
      "bottle-form-errors": (page) => tapButtons(page, "Done", "Save"),
      "bottle-form-save-failed": async (page) => {
        await chooseOption(page, "Red");
        await fillFields(page, { Producer: "Adega Nova" });
        await tapButton(page, "Save");
      },
      "discard-dialog": (page) => tapButton(page, "Close"),
    },
  },
  {
    name: "scan",
    path: "/scan?label=wine",
    stepsByStateName: {
      scan: (page) => getControl(page, "button", "Take photo").tap({ trial: true }),
      "bottle-form": async (page) => {
        await chooseFile(page, "Library", "label.jpg", await drawLabelImage());
        await waitForText(page, "New bottle");
      },
      "bottle-photo-sheet": (page) => tapButton(page, "Photo 1"),
      "bottle-detail-photo": async (page) => {
        await dismissSheet(page);
        await fillFields(page, { Name: "Crianza" });
        await saveBottleForm(page);
      },
      "photo-viewer": (page) => tapButton(page, "Photo 1 of 1"),
    },
  },
  {
    name: "unreadable label",
    path: "/scan?label=timeout",
    stepsByStateName: {
      "scan-reading": async (page) => {
        await chooseFile(page, "Library", "label.jpg", await drawLabelImage());
        await waitForText(page, "Reading the label…");
      },
      "bottle-form-label-failed": (page) =>
        page.getByText("Couldn't read label").waitFor({ timeout: 20_000 }),
      "scan-camera-denied": async (page) => {
        await page.context().clearPermissions();
        await page.goto("/scan");
        await waitForText(page, "Camera access is off");
      },
    },
  },
];
