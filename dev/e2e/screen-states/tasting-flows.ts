import { chooseOption, fillFields, getControl, tapButton } from "../user-actions";
import type { ScreenFlow } from "./screen-flow";
import { openSampleBottle, scrollToText, tapButtons, waitForText } from "./step-actions";

export const TASTING_FLOWS: ScreenFlow[] = [
  {
    name: "tastings",
    path: "/tastings",
    stepsByStateName: {
      tastings: (page) => waitForText(page, "All tastings"),
      "tastings-top-rated": (page) => chooseOption(page, "Top rated"),
      "pour-form": (page) => tapButton(page, "Log a pour you don't own"),
      "pour-form-errors": async (page) => {
        await tapButton(page, "Save tasting");
        await scrollToText(page, "Your tasting");
      },
    },
  },
  {
    name: "tasting entry",
    path: "/",
    stepsByStateName: {
      "tasting-entry": async (page) => {
        await openSampleBottle(page, "Casa Ribera");
        await tapButton(page, "Log tasting");
        await tapButtons(page, "5 stars", "5 stars");
        await fillFields(page, { Nose: "Cherry, cedar", Palate: "Silky, with red plum" });
        await getControl(page, "textbox", "Palate").blur();
      },
      "tasting-open-dialog": (page) => tapButton(page, "Save tasting"),
      "tasting-edit": async (page) => {
        await tapButton(page, "Mark as open");
        await getControl(page, "button", "Finish bottle").waitFor();
        await tapButton(page, /of 5 stars/);
      },
      "tasting-delete-dialog": (page) => tapButton(page, "Delete tasting"),
    },
  },
  {
    name: "wishlist",
    path: "/wishlist",
    stepsByStateName: {
      wishlist: (page) => waitForText(page, "Got it"),
      "wishlist-search": (page) =>
        getControl(page, "searchbox", /^Search wishlist/).fill("Glenmora"),
      "wishlist-no-matches": (page) =>
        getControl(page, "searchbox", /^Search wishlist/).fill("zzzzzz"),
      "wishlist-edit": (page) => tapButtons(page, "Show my wishlist", /^Old Tanner/),
      "wishlist-deleted-toast": (page) => tapButton(page, "Delete from wishlist"),
      "wishlist-form": (page) => tapButton(page, "Add to wishlist"),
    },
  },
];
