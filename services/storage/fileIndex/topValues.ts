/** Keeps the largest values, in a min-heap. */
export class TopValues {
  /** An offer must exceed this to get in. */
  floor: number;
  private readonly values: number[] = [];

  constructor(
    private readonly capacity: number,
    floor: number
  ) {
    this.floor = floor;
  }

  /** The caller has checked that `value > floor`. */
  offer(value: number): void {
    const { values, capacity } = this;
    let position = values.length;
    if (position < capacity) {
      for (let up = (position - 1) >> 1; position > 0 && values[up] > value; up = (up - 1) >> 1) {
        values[position] = values[up];
        position = up;
      }
    } else {
      position = 0;
      for (let down = 1; down < capacity; down = 2 * position + 1) {
        if (down + 1 < capacity && values[down + 1] < values[down]) down++;
        if (values[down] >= value) break;
        values[position] = values[down];
        position = down;
      }
    }
    values[position] = value;
    if (values.length === capacity) this.floor = values[0];
  }
}
