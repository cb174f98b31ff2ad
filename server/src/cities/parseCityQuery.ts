import { splitSearchWords } from "@kickwatt/core/text/searchText";

/** The words of a group stand for each other in a city's name. */
const SYNONYM_GROUPS = [
  ["ft", "fort"],
  ["mt", "mount"],
  ["pt", "port"],
  ["st", "saint", "sankt"],
  ["ste", "sainte"],
];

/** The seed leaves these out, because it cannot tell them from airport codes. */
const NAME_KEYS_BY_INITIALS = new Map([
  ["dc", "washingtondc"],
  ["ffm", "frankfurtammain"],
  ["hk", "hongkong"],
  ["kl", "kualalumpur"],
  ["la", "losangeles"],
  ["nola", "neworleans"],
  ["ny", "newyorkcity"],
  ["nyc", "newyorkcity"],
  ["okc", "oklahomacity"],
  ["sf", "sanfrancisco"],
  ["slc", "saltlakecity"],
]);

const POSTAL_CODE_PATTERN = /^\d{4,}$/;

export interface CityQuerySplit {
  /** The search key of the name as typed, then those of its other spellings. */
  nameKeys: string[];
  /** The search key of the words after the name, which may name a region or a country. */
  areaKey: string;
}

function listNameKeys(words: string[]): string[] {
  const typedKey = words.join("");
  const synonymKeys = words.slice(0, -1).flatMap((word, index) => {
    const synonyms = SYNONYM_GROUPS.find((group) => group.includes(word)) ?? [];
    return synonyms.map((synonym) => [...words.slice(0, index), synonym, ...words.slice(index + 1)].join(""));
  });
  return [...new Set([typedKey, NAME_KEYS_BY_INITIALS.get(typedKey) ?? typedKey, ...synonymKeys])];
}

/** Returns every way to split query into a name and an area, from the longest name to the shortest. */
export function parseCityQuery(query: string): CityQuerySplit[] {
  const words = splitSearchWords(query).filter((word) => !POSTAL_CODE_PATTERN.test(word));
  return words.map((_word, areaWordCount) => {
    const nameWordCount = words.length - areaWordCount;
    return {
      nameKeys: listNameKeys(words.slice(0, nameWordCount)),
      areaKey: words.slice(nameWordCount).join(""),
    };
  });
}
