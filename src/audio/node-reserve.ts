/** Enough for a chord of four notes with two voices each. */
const RESERVED_NODE_COUNT = 8;

/** Unused nodes, created between notes, because creating one is most of a note-on's time. */
export interface NodeReserve<Node> {
  /** Creates a node if none is left. */
  takeNode: () => Node;
  refill: () => void;
}

export function createNodeReserve<Node>(createNode: () => Node): NodeReserve<Node> {
  const nodes: Node[] = [];
  return {
    takeNode: () => nodes.pop() ?? createNode(),
    refill() {
      while (nodes.length < RESERVED_NODE_COUNT) nodes.push(createNode());
    },
  };
}
