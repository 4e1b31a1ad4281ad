const PARTICLES = new Set(
  "of the and in de du des la le les et en sur sous di del della dei da do dos das y e von van der".split(
    " ",
  ),
);
const ROMAN_NUMERAL = /^[xvi]{2,4}$/;

function capitalizeWord(word: string, index: number, words: string[]): string {
  if (ROMAN_NUMERAL.test(word)) return word.toUpperCase();
  // An article that follows an estate word starts the name: "Château La Tour", "Clos de la Roche".
  const isLeadingArticle = /^l(?:a|e|es)$/.test(word) && !PARTICLES.has(words[index - 1] ?? "");
  if (index > 0 && PARTICLES.has(word) && !isLeadingArticle) return word;
  const capitalizedWord = word.replace(
    /(^(?:[dlo]['’]|mc)?|[-.(])(\p{L})/gu,
    (_, prefix: string, letter: string) =>
      prefix.charAt(0).toUpperCase() + prefix.slice(1) + letter.toUpperCase(),
  );
  return index > 0 ? capitalizedWord.replace(/^D(?=['’])/, "d") : capitalizedWord;
}

/** Text in mixed case keeps the label's own capitalization. */
export function convertToTitleCase(text: string): string {
  const isSingleCase = text === text.toLowerCase() || /\p{Lu}{3}/u.test(text);
  return isSingleCase ? text.toLowerCase().split(" ").map(capitalizeWord).join(" ") : text;
}
