// SCAFFOLD(rankings)

/** Home's season countdown with the rider's rank. It leads to the Season recap. */
export function SeasonCard() {
  return null;
}
