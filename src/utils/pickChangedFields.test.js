import {pickChangedFields} from './pickChangedFields';

test('omits unchanged values and arrays', () => {
  const loadedRow = {text: 'Old', appliesTo: ['in'], active: true};

  const changes = pickChangedFields(
    {text: 'New', appliesTo: ['in'], active: true},
    loadedRow,
  );

  expect(changes).toEqual({text: 'New'});
});

test('keeps a field that was cleared', () => {
  expect(pickChangedFields({email: null}, {email: 'a@example.com'})).toEqual({
    email: null,
  });
});

test('keeps every field of a new row', () => {
  const values = {email: null, active: false};

  expect(pickChangedFields(values)).toEqual(values);
});
