import {errorCodes, pick, types} from '@react-native-documents/picker';
import Share from 'react-native-share';

export async function shareFile({filename, mimeType, base64}) {
  await Share.open({
    // With `url` and `filename`, Android appends a second extension.
    urls: [`data:${mimeType};base64,${base64}`],
    filenames: [filename],
    type: mimeType,
    // The library's FileProvider does not cover its default directory.
    useInternalStorage: true,
    failOnCancel: false,
  });
}

/** @returns {Promise<import('@providers/adapters').PickedDocument | null>} */
export async function pickSpreadsheet() {
  try {
    // Some Android providers report a CSV file as plain text or as XLS.
    const [{uri, name, size, type}] = await pick({
      type: [types.csv, types.xlsx, types.plainText, types.xls],
    });
    // Android refuses a multipart file without a type.
    const formValue = {uri, name, type: type ?? 'application/octet-stream'};
    return {name, size, formValue};
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
