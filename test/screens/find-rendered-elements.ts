import { screen } from '@testing-library/react-native';

const getElements = () => screen.UNSAFE_root.findAll(() => true);

/** A component that renders gives each element that it returns a new props object. */
export async function findRenderedElements(performAction: () => Promise<unknown>) {
  const previousProps = new Map(getElements().map((element) => [element, element.props]));
  await performAction();
  return getElements().filter((element) => previousProps.get(element) !== element.props);
}
