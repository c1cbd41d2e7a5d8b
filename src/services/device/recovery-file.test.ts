import { File } from 'expo-file-system';
import { deviceRecoveryFile } from './recovery-file';

const mockFiles = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: class {
    constructor(directory, name) {
      this.uri = `${directory}/${name}`;
      this.exists = mockFiles.has(this.uri);
    }
    async text() {
      return mockFiles.get(this.uri);
    }
    async write(text) {
      mockFiles.set(this.uri, text);
    }
    async move(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
    }
  },
}));

beforeEach(() => mockFiles.clear());

test('readText returns null before the first write', async () => {
  expect(await deviceRecoveryFile.readText()).toBeNull();
});

test('an interrupted write leaves the previous copy intact', async () => {
  await deviceRecoveryFile.writeText('previous copy');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(async function writePartially(text) {
    mockFiles.set(this.uri, text.slice(0, 2));
    throw new Error('disk full');
  });

  await expect(deviceRecoveryFile.writeText('next copy')).rejects.toThrow('disk full');

  expect(await deviceRecoveryFile.readText()).toBe('previous copy');
});
