/** The distance that the row at `sourceIndex` travels to take `targetIndex`; negative upwards. */
export function getSlotOffset(rowHeights: number[], sourceIndex: number, targetIndex: number): number {
  'worklet';
  const passedHeights =
    targetIndex < sourceIndex
      ? rowHeights.slice(targetIndex, sourceIndex)
      : rowHeights.slice(sourceIndex + 1, targetIndex + 1);
  return Math.sign(targetIndex - sourceIndex) * passedHeights.reduce((sum, height) => sum + height, 0);
}

/** A row that is dragged by `offsetY` passes a neighbor once it covers more than half of it. */
export function findTargetIndex(rowHeights: number[], sourceIndex: number, offsetY: number): number {
  'worklet';
  const step = offsetY < 0 ? -1 : 1;
  let targetIndex = sourceIndex;
  let remainingDistance = Math.abs(offsetY);
  let neighborHeight = rowHeights[targetIndex + step];
  while (neighborHeight !== undefined && remainingDistance > neighborHeight / 2) {
    remainingDistance -= neighborHeight;
    targetIndex += step;
    neighborHeight = rowHeights[targetIndex + step];
  }
  return targetIndex;
}

/** The distance that the row at `index` moves aside for the dragged row; negative upwards. */
export function getRowShift(rowHeights: number[], sourceIndex: number, targetIndex: number, index: number): number {
  'worklet';
  const draggedHeight = rowHeights[sourceIndex] ?? 0;
  if (index > sourceIndex && index <= targetIndex) {
    return -draggedHeight;
  }
  return index < sourceIndex && index >= targetIndex ? draggedHeight : 0;
}
