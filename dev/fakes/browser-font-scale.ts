import { Dimensions, type TextProps } from "react-native";

interface Fiber {
  return: Fiber | null;
  memoizedProps: Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier"> | null;
}

/** react-native-web drops the font scaling props, so they are read from the element's React ancestors. */
function findFontScaleLimit(element: Element): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
  let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/**
 * Scales text and reports `fontScale` to the app. Chromium applies `text-size-adjust` only in mobile
 * emulation. The scale is linear, as on iOS: Android 14 enlarges headings less. Native controls and
 * a phone's own line breaking are not emulated.
 */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  const style = document.head.appendChild(document.createElement("style"));
  const scaleRules = new Set<string>();
  new MutationObserver(() => {
    const selector = ":is([dir=auto], input, textarea):not([data-font-scale])";
    for (const element of document.querySelectorAll(selector)) {
      const scale = Math.min(fontScale, findFontScaleLimit(element));
      element.setAttribute("data-font-scale", String(scale));
      scaleRules.add(`[data-font-scale="${scale}"] { text-size-adjust: ${scale * 100}% }`);
    }
    const rules = [...scaleRules].join("\n");
    if (style.textContent !== rules) style.textContent = rules;
  }).observe(document.body, { childList: true, subtree: true });
}
