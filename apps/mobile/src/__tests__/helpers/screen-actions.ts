import { act, fireEvent, screen } from "expo-router/testing-library";
import { buildEntryFixture, type EntryOverrides } from "./fixtures";
import { renderApp } from "./render-app";

/** Advances the fake timers, and with them the pending validations, writes and navigations. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressByRole(role: "button" | "checkbox" | "radio", name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole("button", name);
}

export function chooseOption(name: string | RegExp): Promise<void> {
  return pressByRole("radio", name);
}

/** Jest runs as iOS, where a tab has the button role. */
export function openTab(name: string): Promise<void> {
  return pressButton(name);
}

export function toggleCheckbox(name: string): Promise<void> {
  return pressByRole("checkbox", name);
}

/** Focuses the input and replaces its text. The input keeps the focus. */
export async function enterText(label: string, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  fireEvent(input, "focus");
  fireEvent.changeText(input, text);
  await advanceTime();
}

export async function blurField(label: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), "blur");
  await advanceTime();
}

/** Enters the producer and type of the default bottle fixture. */
export async function enterProducerAndType(): Promise<void> {
  await enterText("Producer", "Casa Ribera");
  await chooseOption("Red");
}

/** The producer of each card on the Shelf, in display order. */
export function listShelfProducers(): string[] {
  return screen
    .queryAllByRole("button", { name: /, (sealed|open|empty)\b/ })
    .map((card) => String(card.props.accessibilityLabel).replace(/,.*/, ""));
}

export function renderNewBottleForm(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ ...options, initialUrl: "/bottles/new" });
}

/** Opens Bottle Detail for a collection of one bottle. */
export async function renderBottleDetail(overrides?: EntryOverrides) {
  const entry = buildEntryFixture(overrides);
  const app = await renderApp({ entries: [entry], initialUrl: `/bottles/${entry.bottle.id}` });
  return { ...app, entry };
}
