import { toggleDescriptor } from "@/lib/domain/descriptors";

it.each([
  ["capitalizes the first descriptor", "", "oak", "Oak"],
  ["appends after a comma", "Caramel", "oak", "Caramel, oak"],
  ["adds no second comma", "Caramel, ", "oak", "Caramel, oak"],
  ["removes a descriptor in any case", "Caramel, OAK, cherry", "oak", "Caramel, cherry"],
  ["capitalizes what follows a removed first descriptor", "Oak, cherry", "oak", "Cherry"],
  [
    "leaves a sentence that contains the word intact",
    "Far too much oak",
    "oak",
    "Far too much oak, oak",
  ],
])("%s", (_behavior, text, descriptor, expectedText) => {
  expect(toggleDescriptor(text, descriptor)).toBe(expectedText);
});
