import { getIndexAfterMove, listMoveActions, moveItem } from './moveItem';

describe('moveItem', () => {
  it('moves an item to a later index', () => {
    expect(moveItem(['a', 'b', 'c', 'd'], 0, 2)).toEqual(['b', 'c', 'a', 'd']);
  });

  it('moves an item to an earlier index', () => {
    expect(moveItem(['a', 'b', 'c', 'd'], 3, 1)).toEqual(['a', 'd', 'b', 'c']);
  });
});

describe('getIndexAfterMove', () => {
  it('agrees with moveItem for every move in a list', () => {
    const indices = [0, 1, 2, 3, 4];
    for (const fromIndex of indices) {
      for (const toIndex of indices) {
        const movedIndices = moveItem(indices, fromIndex, toIndex);
        expect(indices.map((index) => getIndexAfterMove(index, fromIndex, toIndex))).toEqual(
          indices.map((index) => movedIndices.indexOf(index)),
        );
      }
    }
  });
});

describe('listMoveActions', () => {
  it.each([
    { index: 0, expectedIndices: [0, 0, 1, 4] },
    { index: 2, expectedIndices: [0, 1, 3, 4] },
    { index: 4, expectedIndices: [0, 3, 4, 4] },
  ])('keeps the targets of index $index within the list', ({ index, expectedIndices }) => {
    expect(listMoveActions(index, 5).map(({ toIndex }) => toIndex)).toEqual(expectedIndices);
  });
});
