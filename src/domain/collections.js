export function countMatches(items, predicate) {
  return items.reduce((count, item) => (predicate(item) ? count + 1 : count), 0);
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns a Map from each key to its items, in order of first appearance. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Splits `items` into runs; a run goes on while `isContinuation(previousItem, item)` holds. */
export function splitIntoRuns(items, isContinuation) {
  const runs = [];
  items.forEach((item, index) => {
    if (index > 0 && isContinuation(items[index - 1], item)) runs.at(-1).push(item);
    else runs.push([item]);
  });
  return runs;
}

/** Returns a copy of `items` without `item` if it was included, otherwise with it. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
