/**
 * Returns at most maxCount items, in the order of `groups`. Groups take turns,
 * so that a long one does not hide the others.
 */
export function selectAttentionItems(groups, maxCount) {
  return groups
    .flatMap((items, groupIndex) =>
      items.map((item, itemIndex) => ({item, groupIndex, itemIndex})),
    )
    .sort((a, b) => a.itemIndex - b.itemIndex || a.groupIndex - b.groupIndex)
    .slice(0, maxCount)
    .sort((a, b) => a.groupIndex - b.groupIndex || a.itemIndex - b.itemIndex)
    .map(({item}) => item);
}
