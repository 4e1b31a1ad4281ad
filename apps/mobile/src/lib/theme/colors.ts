const lightTokens = {
  background: "#FAF6F2",
  surface: "#FFFFFF",
  surfaceVariant: "#F2EAE4",
  selectedSegment: "#FFFFFF",
  onSurface: "#231A1B",
  onSurfaceVariant: "#6A5B5B",
  outline: "#9C8C8A",
  outlineVariant: "#E6DAD3",
  primary: "#6B1F35",
  onPrimary: "#FFFFFF",
  primaryContainer: "#F6E4E7",
  whiskey: "#87500E",
  whiskeyContainer: "#FAEBD2",
  rating: "#B9770E",
  sealed: "#2C5E40",
  sealedContainer: "#E1F0E4",
  open: "#1F5578",
  openContainer: "#E0EEF7",
  error: "#B3261E",
  onError: "#FFFFFF",
  errorContainer: "#F9DEDC",
  onErrorContainer: "#5F1410",
  glass: "#E9E4DC",
  glassEdge: "#CFC6BC",
  shelfWood: "#A97C50",
  chartTrack: "#FFFFFF",
};

type Tokens = typeof lightTokens;

const darkTokens: Tokens = {
  background: "#171213",
  surface: "#231C1D",
  surfaceVariant: "#2F2627",
  selectedSegment: "#4A3D3F",
  onSurface: "#F1E7E4",
  onSurfaceVariant: "#BBAAA8",
  outline: "#8F7F7E",
  outlineVariant: "#3D3233",
  primary: "#F0A9BA",
  onPrimary: "#4A0F21",
  primaryContainer: "#45222C",
  whiskey: "#EDBB72",
  whiskeyContainer: "#41301A",
  rating: "#EDB54E",
  sealed: "#9FD6B0",
  sealedContainer: "#1F3628",
  open: "#9CCBEC",
  openContainer: "#1C3242",
  error: "#FFB4AB",
  onError: "#5F1410",
  errorContainer: "#4F1D19",
  onErrorContainer: "#FFDAD6",
  glass: "#4A4243",
  glassEdge: "#857A7A",
  shelfWood: "#7D5B3A",
  chartTrack: "#BBAAA8",
};

/** Sets every Paper color role, so that none of its default purple remains. */
function buildColors(tokens: Tokens, inverseTokens: Tokens) {
  const { surface } = tokens;
  return {
    ...tokens,
    wine: tokens.primary,
    wineContainer: tokens.primaryContainer,
    empty: tokens.onSurfaceVariant,
    emptyContainer: tokens.surfaceVariant,
    onBackground: tokens.onSurface,
    onPrimaryContainer: tokens.primary,
    secondary: tokens.primary,
    onSecondary: tokens.onPrimary,
    secondaryContainer: tokens.primaryContainer,
    onSecondaryContainer: tokens.primary,
    tertiary: tokens.whiskey,
    onTertiary: tokens.whiskeyContainer,
    tertiaryContainer: tokens.whiskeyContainer,
    onTertiaryContainer: tokens.whiskey,
    surfaceDisabled: `${tokens.onSurface}1F`,
    onSurfaceDisabled: `${tokens.onSurface}70`,
    inverseSurface: inverseTokens.surfaceVariant,
    inverseOnSurface: inverseTokens.onSurface,
    inversePrimary: inverseTokens.primary,
    shadow: "#000000",
    scrim: "#000000",
    backdrop: "#0E090A99",
    elevation: {
      level0: "transparent",
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

export const lightColors = buildColors(lightTokens, darkTokens);
export const darkColors = buildColors(darkTokens, lightTokens);

export type ThemeColors = typeof lightColors;
export type ColorName = Exclude<keyof ThemeColors, "elevation">;

/** Colors of depicted objects and of media backdrops, which are the same in both themes. */
export const fixedColors = {
  labelPaper: "#FBF5E6",
  labelInk: "#3A2A2A",
  mediaBackground: "#120D0E",
  onMedia: "#FFFFFF",
  mediaScrim: "#120D0EB3",
};
