interface HasBaseline {
  baselineTenths: number;
}

/** Binary search for the first item whose baseline is at least `baselineTenths`. */
function findLowerBound(sortedItems: readonly HasBaseline[], baselineTenths: number): number {
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (sortedItems[middleIndex]!.baselineTenths < baselineTenths) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Of several items with the nearest baseline, the first. `sortedItems` must not be empty. */
function findNearestIndex(sortedItems: readonly HasBaseline[], baselineTenths: number): number {
  const higherIndex = findLowerBound(sortedItems, baselineTenths);
  const higherTenths = sortedItems[higherIndex]?.baselineTenths ?? Infinity;
  const lowerTenths = sortedItems[higherIndex - 1]?.baselineTenths ?? -Infinity;
  return higherTenths - baselineTenths <= baselineTenths - lowerTenths
    ? higherIndex
    : findLowerBound(sortedItems, lowerTenths);
}

/** Each item of the shorter list, in order, takes the nearest unmatched item of the other list. */
export function matchByNearestBaseline<Left extends HasBaseline, Right extends HasBaseline>(
  leftItems: readonly Left[],
  rightItems: readonly Right[],
): [Left, Right][] {
  if (leftItems.length > rightItems.length) {
    return matchByNearestBaseline(rightItems, leftItems).map(([right, left]) => [left, right]);
  }
  const unmatchedItems = rightItems.toSorted(
    (first, second) => first.baselineTenths - second.baselineTenths,
  );
  return leftItems.map((left) => {
    const [right] = unmatchedItems.splice(findNearestIndex(unmatchedItems, left.baselineTenths), 1);
    return [left, right!];
  });
}
