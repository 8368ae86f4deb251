/** The root layout always shows Play, so its own route adds no sheet. */
export default function PlayRoute(): null {
  return null;
}
