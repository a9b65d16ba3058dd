/** An ease-out animation between two values. */
export class Transition<Value> {
  private elapsedSeconds = 0;

  constructor(
    private readonly start: Value,
    readonly end: Value,
    private readonly durationSeconds: number,
    private readonly interpolate: (start: Value, end: Value, fraction: number) => Value,
  ) {}

  get isFinished(): boolean {
    return this.elapsedSeconds >= this.durationSeconds;
  }

  /** Returns the value after a further time of seconds. */
  advance(seconds: number): Value {
    this.elapsedSeconds += seconds;
    const remainingFraction = 1 - this.elapsedSeconds / this.durationSeconds;
    return this.isFinished ? this.end : this.interpolate(this.start, this.end, 1 - remainingFraction ** 3);
  }
}
