interface HasBaseline {
  baselineTenths: number;
}

/** Binary search. `sortedItems` must be non-empty and in ascending order of baseline. */
function findNearestIndex(sortedItems: readonly HasBaseline[], baselineTenths: number): number {
  let lowIndex = 0;
  let highIndex = sortedItems.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const distanceBelow = baselineTenths - sortedItems[middleIndex]!.baselineTenths;
    const distanceAbove = sortedItems[middleIndex + 1]!.baselineTenths - baselineTenths;
    if (distanceBelow <= distanceAbove) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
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
