interface HasBaseline {
  baselineTenths: number;
}

interface BaselineBucket<Item> extends HasBaseline {
  /** In reverse order, so that pop() returns the first item. */
  items: Item[];
}

/**
 * One bucket for each distinct baseline, in ascending order. There are only a few thousand
 * baselines, so the cost of removing an item does not grow with the league.
 */
function groupIntoBuckets<Item extends HasBaseline>(
  items: readonly Item[],
): BaselineBucket<Item>[] {
  const buckets: BaselineBucket<Item>[] = [];
  for (const item of items
    .toReversed()
    .sort((left, right) => left.baselineTenths - right.baselineTenths)) {
    const lastBucket = buckets.at(-1);
    if (lastBucket?.baselineTenths === item.baselineTenths) {
      lastBucket.items.push(item);
    } else {
      buckets.push({ baselineTenths: item.baselineTenths, items: [item] });
    }
  }
  return buckets;
}

/** Binary search. `buckets` must not be empty. */
function findNearestIndex(buckets: readonly HasBaseline[], baselineTenths: number): number {
  let lowIndex = 0;
  let highIndex = buckets.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const midpointTenths =
      (buckets[middleIndex]!.baselineTenths + buckets[middleIndex + 1]!.baselineTenths) / 2;
    if (baselineTenths <= midpointTenths) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

function removeNearestItem<Item>(buckets: BaselineBucket<Item>[], baselineTenths: number): Item {
  const bucketIndex = findNearestIndex(buckets, baselineTenths);
  const { items } = buckets[bucketIndex]!;
  if (items.length === 1) {
    buckets.splice(bucketIndex, 1);
  }
  return items.pop()!;
}

/** Pairs each item of the shorter list, in order, with the other list's nearest unmatched item. */
export function matchByNearestBaseline<Left extends HasBaseline, Right extends HasBaseline>(
  leftItems: readonly Left[],
  rightItems: readonly Right[],
): [Left, Right][] {
  if (leftItems.length > rightItems.length) {
    return matchByNearestBaseline(rightItems, leftItems).map(([right, left]) => [left, right]);
  }
  const unmatchedBuckets = groupIntoBuckets(rightItems);
  return leftItems.map((left) => [left, removeNearestItem(unmatchedBuckets, left.baselineTenths)]);
}
