import { printAsync } from 'expo-print';
import { deviceSharing } from './sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('printHtml resolves when the user cancels on iOS', async () => {
  printAsync.mockRejectedValue(
    Object.assign(new Error('cancelled'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );

  await expect(deviceSharing.printHtml('')).resolves.toBeUndefined();
});

test('printHtml rejects on any other error', async () => {
  printAsync.mockRejectedValue(new Error('printer failed'));

  await expect(deviceSharing.printHtml('')).rejects.toThrow('printer failed');
});
