import { createNodeReserve } from './node-reserve';

test('taking a node from a refilled reserve creates none', () => {
  const createNode = jest.fn(() => ({}));
  const reserve = createNodeReserve(createNode);
  reserve.refill();
  createNode.mockClear();

  reserve.takeNode();

  expect(createNode).not.toHaveBeenCalled();
});

test('no node is returned twice, even after the reserve is empty', () => {
  const reserve = createNodeReserve(() => ({}));
  reserve.refill();

  const nodes = Array.from({ length: 100 }, reserve.takeNode);

  expect(new Set(nodes).size).toBe(100);
});
