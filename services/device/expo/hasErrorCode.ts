/** Expo derives `code` from the name of the native exception, which differs between the systems. */
export function hasErrorCode(error: unknown, codePattern: RegExp): boolean {
  return error instanceof Error && 'code' in error && codePattern.test(String(error.code));
}
