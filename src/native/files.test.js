import {pick} from '@react-native-documents/picker';
import {pickSpreadsheet} from './files';

jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pick: jest.fn(),
  types: {},
}));

test('resolves to null when the picker is cancelled', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickSpreadsheet()).toBeNull();
});

test('rejects when the picker fails', async () => {
  const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
  pick.mockRejectedValue(error);

  await expect(pickSpreadsheet()).rejects.toBe(error);
});

test('gives a file of unknown type a multipart content type', async () => {
  pick.mockResolvedValue([{uri: 'content://1', name: 'a.csv', type: null}]);

  const {formValue} = await pickSpreadsheet();

  expect(formValue.type).toBe('application/octet-stream');
});
