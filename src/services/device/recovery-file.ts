import { File, Paths } from 'expo-file-system';
import type { RecoveryFile } from '../services';

const FILE_NAME = 'recovery-copy.json';

export const deviceRecoveryFile: RecoveryFile = {
  async readText() {
    const file = new File(Paths.document, FILE_NAME);
    return file.exists ? file.text() : null;
  },

  async writeText(text) {
    // A write is not atomic, so an interrupted one must not touch the previous copy.
    const temporaryFile = new File(Paths.document, `${FILE_NAME}.tmp`);
    await temporaryFile.write(text);
    await temporaryFile.move(new File(Paths.document, FILE_NAME), { overwrite: true });
  },
};
