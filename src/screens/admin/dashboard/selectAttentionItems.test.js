import {selectAttentionItems} from './selectAttentionItems';

test('a long group leaves room for the others', () => {
  const groups = [['a1', 'a2', 'a3', 'a4'], [], ['c1'], ['d1', 'd2']];

  expect(selectAttentionItems(groups, 4)).toEqual(['a1', 'a2', 'c1', 'd1']);
});

test('a single group fills the list', () => {
  expect(selectAttentionItems([[], ['b1', 'b2', 'b3']], 2)).toEqual([
    'b1',
    'b2',
  ]);
});
