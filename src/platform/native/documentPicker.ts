import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';

import { createDocumentPicker } from './createDocumentPicker';
import { copyContentUri, fileSystem, listTemporaryPaths } from './fileSystem';

export const documentPicker = createDocumentPicker({
  async pickDocuments(options) {
    try {
      return await pick(options);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
  copyContentUri,
  listTemporaryPaths,
  fileSystem,
});
