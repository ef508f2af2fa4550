/**
 * Returns the nodes of the largest strongly connected component (Kosaraju's algorithm). Each of
 * them can reach every other without driving against a one-way road.
 *
 * @param {import('./adjacency.js').Adjacency} adjacency
 * @param {import('./adjacency.js').Adjacency} reverseAdjacency
 * @returns {number[]}
 */
export function findMainComponent(adjacency, reverseAdjacency) {
  const traverseForward = createDepthFirstTraversal(adjacency);
  const postOrder = Array.from({ length: adjacency.nodeCount }, (_, node) => node).flatMap(
    traverseForward,
  );

  const traverseBackward = createDepthFirstTraversal(reverseAdjacency);
  let largestComponent = [];
  for (const rootNode of postOrder.reverse()) {
    const component = traverseBackward(rootNode);
    if (component.length > largestComponent.length) largestComponent = component;
  }
  return largestComponent;
}

/**
 * Returns a function that lists, in post-order, the nodes reachable from a root that no earlier
 * call listed. It keeps its own stack because a city is deeper than the call stack.
 */
function createDepthFirstTraversal({ nodeCount, firstArcs, targetNodes }) {
  const isVisited = new Uint8Array(nodeCount);
  const nextArcs = firstArcs.slice();

  return function traverseFrom(rootNode) {
    if (isVisited[rootNode]) return [];
    isVisited[rootNode] = 1;

    const postOrder = [];
    const stack = [rootNode];
    while (stack.length > 0) {
      const node = stack.at(-1);
      if (nextArcs[node] === firstArcs[node + 1]) {
        postOrder.push(stack.pop());
        continue;
      }
      const neighbor = targetNodes[nextArcs[node]++];
      if (!isVisited[neighbor]) {
        isVisited[neighbor] = 1;
        stack.push(neighbor);
      }
    }
    return postOrder;
  };
}
