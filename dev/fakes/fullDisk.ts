import type { Operation } from './interceptOperations';

const FILE_WRITE_NAMES = ['writeBytes', 'writeBase64', 'copyFile', 'encodeImage', 'printToPdf'];
const SQL_WRITE_PATTERN = /^\s*(insert|update|delete)\b/i;

/** Throws the error that a phone reports when `operation` needs space and the disk is full. */
export function rejectDiskWrite({ name, target }: Operation): void {
  if (FILE_WRITE_NAMES.includes(name)) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
  if (SQL_WRITE_PATTERN.test(target)) throw new Error('Error code 13: database or disk is full');
}
