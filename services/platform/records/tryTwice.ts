/** For reads. What a passing fault hides would otherwise be missed until the next launch. */
export function tryTwice<Value>(read: () => Promise<Value>): Promise<Value> {
  return read().catch(read);
}
