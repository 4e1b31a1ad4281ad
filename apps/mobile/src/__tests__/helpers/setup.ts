// expo-router's testing library replaces Reanimated with this mock, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  ...jest.requireActual("./BottomSheetModalMock"),
}));

// Under the Reanimated mock, ReanimatedSwipeable's callbacks are not worklets, which it reports.
const logError = console.error;
console.error = (...parts: unknown[]) => {
  if (!String(parts[0]).includes("Some of the callbacks in the gesture are worklets"))
    logError(...parts);
};

// @exodus/bytes takes Node's Buffer, which a phone lacks, to mean that TextDecoder is Node's too.
globalThis.TextDecoder = jest.requireActual("node:util").TextDecoder;
