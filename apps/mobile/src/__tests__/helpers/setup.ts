import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  ...jest.requireActual("./BottomSheetModalMock"),
}));
