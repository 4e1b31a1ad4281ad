export const fontFamilies = {
  serif: "Fraunces_600SemiBold",
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  icons: "DramvineIcons",
};

/** The weight is part of each font file. Android would replace the font for any other fontWeight. */
function createFont(fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: "400" as const };
}

const { serif, regular, semibold } = fontFamilies;

export const fonts = {
  default: { fontFamily: regular, fontWeight: "400" as const, letterSpacing: 0 },
  displayLarge: createFont(serif, 48, 56),
  displayMedium: createFont(serif, 40, 48),
  displaySmall: createFont(serif, 34, 42),
  headlineLarge: createFont(serif, 30, 38),
  headlineMedium: createFont(serif, 28, 34),
  headlineSmall: createFont(serif, 24, 30),
  titleLarge: createFont(serif, 20, 26),
  titleMedium: createFont(serif, 17, 22),
  titleSmall: createFont(semibold, 16, 22),
  bodyLarge: createFont(regular, 16, 23),
  bodyMedium: createFont(regular, 14, 20),
  bodySmall: createFont(regular, 13, 18),
  labelLarge: createFont(semibold, 15, 20),
  labelMedium: createFont(semibold, 13, 18),
  labelSmall: createFont(semibold, 11, 16, 0.7),
};

/** For text in a control of fixed size, which cannot grow with the system font scale. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

/** For headings, whose words would otherwise be wider than the screen, and for text in fixed bars. Paper's inputs use the same limit. */
export const MODERATE_FONT_SCALE_LIMIT = 1.5;
