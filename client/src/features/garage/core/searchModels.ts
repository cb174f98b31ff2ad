/*
 * Finds catalogue models for what a rider types. The query is tried in three ever looser ways: every word starts a
 * term of the name; the same with letters split from digits; any word resembles a term. The first two give exact
 * matches and the third the nearest models. "ninebot g30d ii" fails the first two, because no name contains "ii", and
 * the third ranks the Max G30D first.
 */
import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { splitSearchWords } from "@kickwatt/core/text/searchText";
import MiniSearch, { type SearchOptions, type SearchResult } from "minisearch";
import { GENERIC_BRAND } from "./catalogue";

const MAX_NEAREST_MODEL_COUNT = 6;
/** A shorter term is mostly a model number, in which one character makes another model. */
const MIN_FUZZY_TERM_LENGTH = 5;
const MAX_EDITS_PER_CHARACTER = 0.25;

const EXACT_OPTIONS: SearchOptions = { combineWith: "AND", prefix: true };
const NEAREST_OPTIONS: SearchOptions = {
  combineWith: "OR",
  fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && MAX_EDITS_PER_CHARACTER,
};

interface ModelMatches {
  /** Best match first. */
  models: ScooterModel[];
  isExact: boolean;
}

function splitWords(text: string): string[] {
  return splitSearchWords(text.replaceAll("+", " plus "));
}

/** Splits "pro4" into "pro" and "4", which also matches "4 Pro". */
function splitLettersFromDigits(words: string[]): string[] {
  return words.flatMap((word) => word.match(/\d+|\D+/g) ?? []);
}

/** "Max G30" gives max, g30, g, 30 and maxg30, so that a query matches with any spacing. */
function listIndexTerms(name: string): string[] {
  const words = splitWords(name);
  const joinedWords = words.slice(1).map((word, index) => `${words[index]}${word}`);
  return [...new Set([...words, ...splitLettersFromDigits(words), ...joinedWords])];
}

function countWholeTerms({ queryTerms, terms }: SearchResult): number {
  return queryTerms.filter((term) => terms.includes(term)).length;
}

/**
 * Prefers the name that matches more of the query's characters, then more whole terms, then the shorter name. The
 * library's score would put a model after its variants, which have more terms to match.
 */
function compareResults(a: SearchResult, b: SearchResult): number {
  return (
    b.queryTerms.join("").length - a.queryTerms.join("").length ||
    countWholeTerms(b) - countWholeTerms(a) ||
    a.name.length - b.name.length
  );
}

/** Indexes catalogue, without its speed classes, and returns the search function. */
export function createModelSearch(catalogue: ScooterModel[]): (query: string) => ModelMatches {
  const namedModels = catalogue.filter(({ brand }) => brand !== GENERIC_BRAND);
  const modelsById = new Map(namedModels.map((model) => [model.id, model]));
  const index = new MiniSearch({
    fields: ["name"],
    storeFields: ["name"],
    tokenize: listIndexTerms,
    searchOptions: { tokenize: splitWords },
  });
  index.addAll(namedModels.map(({ id, brand, model }) => ({ id, name: `${brand} ${model}` })));
  const listModels = (results: SearchResult[]) =>
    results.sort(compareResults).flatMap(({ id }) => modelsById.get(id) ?? []);

  return (query) => {
    const words = splitWords(query);
    const wordParts = splitLettersFromDigits(words);
    for (const queries of [words, wordParts]) {
      const models = listModels(index.search({ queries, ...EXACT_OPTIONS }));
      if (models.length > 0) return { models, isExact: true };
    }
    const results = index.search({ queries: [...new Set([...words, ...wordParts])], ...NEAREST_OPTIONS });
    return { models: listModels(results).slice(0, MAX_NEAREST_MODEL_COUNT), isExact: false };
  };
}
