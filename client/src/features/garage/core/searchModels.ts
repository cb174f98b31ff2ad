import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { createSearchKey, splitSearchWords } from "@kickwatt/core/text/searchText";

/** Splits "pro4" into "pro" and "4", which also matches "4 Pro". */
function splitLettersFromDigits(words: string[]): string[] {
  return words.flatMap((word) => word.match(/\d+|\D+/g) ?? []);
}

function filterByWords(models: ScooterModel[], words: string[]): ScooterModel[] {
  return models
    .map((model) => ({ model, name: `${model.brand} ${model.model}` }))
    .filter(({ name }) => words.every((word) => createSearchKey(name).includes(word)))
    .map(({ model, name }) => ({
      model,
      name,
      wholeWordCount: words.filter((word) => splitSearchWords(name).includes(word)).length,
    }))
    .sort((a, b) => b.wholeWordCount - a.wholeWordCount || a.name.length - b.name.length)
    .map(({ model }) => model);
}

/** Returns the models whose brand and name contain every word of query, in any order and spacing, best match first. */
export function searchModels(models: ScooterModel[], query: string): ScooterModel[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return models;
  const matches = filterByWords(models, words);
  return matches.length > 0 ? matches : filterByWords(models, splitLettersFromDigits(words));
}
