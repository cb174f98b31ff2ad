import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

/** The same seed gives the same numbers. */
export class SeededRandom {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  drawBetween(min: number, max: number): number {
    return min + (max - min) * uniformFloat64(this.generator);
  }

  drawChance(probability: number): boolean {
    return this.drawBetween(0, 1) < probability;
  }
}
