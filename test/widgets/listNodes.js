/** Flattens a widget view tree of either platform in depth-first order. */
export default function listNodes(node) {
  const children = [node.children ?? node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(listNodes)];
}
