import { BOTTLE_FLOWS } from "./bottle-flows";
import { FILE_FLOWS } from "./file-flows";
import { SETTINGS_FLOWS } from "./settings-flows";
import { SHELF_FLOWS } from "./shelf-flows";
import { TASTING_FLOWS } from "./tasting-flows";

/** The states that the accessibility tests check and the screenshot script captures. */
export const SCREEN_FLOWS = [
  ...SHELF_FLOWS,
  ...BOTTLE_FLOWS,
  ...TASTING_FLOWS,
  ...SETTINGS_FLOWS,
  ...FILE_FLOWS,
];
