import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

import { createDocumentPicker } from './createDocumentPicker';
import { classifyWriteError, fileSystem } from './fileSystem';

export const documentPicker = createDocumentPicker({
  async pickDocuments() {
    try {
      // Providers give a ZIP file various MIME types, so a type filter would disable valid files.
      return await pick({ allowMultiSelection: true });
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
  keepLocalCopy,
  classifyWriteError,
  fileSystem,
});
