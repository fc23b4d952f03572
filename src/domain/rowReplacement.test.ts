import { findChangedIndexes, replaceRow } from './rowReplacement';

const rows = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

it('finds the row that one replacement changed', () => {
  expect(findChangedIndexes(rows, replaceRow(rows, 1, { id: 'b' }))).toEqual([
    1,
  ]);
});

it('finds the rows that several replacements changed', () => {
  const changedRows = replaceRow(replaceRow(rows, 0, { id: 'a' }), 2, {
    id: 'c',
  });
  expect(findChangedIndexes(rows, changedRows)).toEqual([0, 2]);
});
