import { chooseOption, openTab, tapButton } from "../user-actions";
import type { ScreenFlow } from "./screen-flow";
import { dismissSheet, scrollToText, searchShelf, tapButtons, waitForText } from "./step-actions";

export const SHELF_FLOWS: ScreenFlow[] = [
  {
    name: "shelf",
    path: "/",
    stepsByStateName: {
      shelf: (page) => waitForText(page, "total paid"),
      "shelf-sort-sheet": (page) => tapButton(page, "Sort"),
      "shelf-location-sheet": async (page) => {
        await dismissSheet(page);
        await tapButton(page, /^Storage location/);
      },
      "shelf-location-filter": (page) => chooseOption(page, "Garage, top shelf"),
      "shelf-add-sheet": async (page) => {
        await tapButtons(page, /^Storage location/);
        await chooseOption(page, "Any location");
        await tapButton(page, "Add a bottle");
      },
      "shelf-close-matches": async (page) => {
        await dismissSheet(page);
        await searchShelf(page, "Glenmoar");
      },
      "shelf-no-matches": (page) => searchShelf(page, "zzzzzz"),
      "shelf-grid": (page) => tapButtons(page, "Clear filters", "Show as grid"),
    },
  },
  {
    name: "insights",
    path: "/insights",
    stepsByStateName: {
      insights: (page) => waitForText(page, "Drink soon"),
      "insights-spending": async (page) => {
        await tapButton(page, "List months");
        await scrollToText(page, "Spent this past year");
      },
      "insights-favorites": (page) => scrollToText(page, "You rate these highest"),
      "insights-value": (page) => scrollToText(page, "Value on hand"),
      "insights-bottles": (page) => tapButton(page, /^Red: /),
    },
  },
  {
    name: "empty collection",
    path: "/?seed=none",
    stepsByStateName: {
      "shelf-empty": (page) => waitForText(page, "Your shelf is waiting"),
      "tastings-empty": (page) => openTab(page, "Tastings"),
      "wishlist-empty": (page) => openTab(page, "Wishlist"),
      "backup-empty": async (page) => {
        await openTab(page, "Settings");
        await tapButton(page, /^Back up or restore/);
      },
      "insights-empty": async (page) => {
        await page.goto("/insights");
        await waitForText(page, "Drink soon");
      },
    },
  },
  {
    name: "unreadable data",
    path: "/?corruptShard=true",
    stepsByStateName: {
      "shelf-unreadable-data": (page) => waitForText(page, "Retry"),
      "backup-incomplete-dialog": async (page) => {
        await openTab(page, "Settings");
        await tapButtons(page, /^Back up or restore/, "Create backup");
      },
    },
  },
  {
    name: "unknown bottle",
    path: "/bottles/unknown",
    stepsByStateName: {
      "not-found": (page) => waitForText(page, "Bottle not found"),
    },
  },
];
