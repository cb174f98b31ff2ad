/** The median of the last maxCount values. Keeping them sorted is much cheaper on an interpreter than sorting them. */
export class SlidingMedian {
  private readonly values: number[] = [];
  private readonly sortedValues: number[] = [];

  constructor(private readonly maxCount: number) {}

  /** Returns the new median, which for an even count is the upper one. */
  addValue(value: number): number {
    const { values, sortedValues } = this;
    const expiredValue = values.length === this.maxCount ? values.shift() : undefined;
    values.push(value);

    // value takes the index of expiredValue and moves from there to its sorted position.
    let index = expiredValue === undefined ? sortedValues.length : sortedValues.indexOf(expiredValue);
    for (; index > 0 && (sortedValues[index - 1] ?? value) > value; index--) {
      sortedValues[index] = sortedValues[index - 1] ?? value;
    }
    for (; (sortedValues[index + 1] ?? value) < value; index++) {
      sortedValues[index] = sortedValues[index + 1] ?? value;
    }
    sortedValues[index] = value;
    return sortedValues[Math.floor(sortedValues.length / 2)] ?? value;
  }

  getCount(): number {
    return this.values.length;
  }
}
