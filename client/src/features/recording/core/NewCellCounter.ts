/** Counts the cells of one ride that the rider had not unlocked. Each crossed cell is looked up once. */
export class NewCellCounter {
  private checkedCount = 0;
  private newCount = 0;

  constructor(
    /** Only ever appended to. */
    private readonly crossedCellIds: readonly string[],
    private readonly unlockedCellIds: ReadonlySet<string>,
  ) {}

  countNewCells(): number {
    const uncheckedCellIds = this.crossedCellIds.slice(this.checkedCount);
    this.newCount += uncheckedCellIds.filter((cellId) => !this.unlockedCellIds.has(cellId)).length;
    this.checkedCount = this.crossedCellIds.length;
    return this.newCount;
  }
}
