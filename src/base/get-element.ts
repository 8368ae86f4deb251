/** Returns `elements[index]` where the caller's invariant guarantees that it exists. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index must be between 0 and ${elements.length - 1}, received ${index}`);
  }
  return element;
}
