import { formatThousands } from './text';

/** Returns, for example, "£1,250.50" or "−£5.00". */
export function formatPence(amountPence: number): string {
  const magnitudePence = Math.abs(amountPence);
  const pounds = formatThousands(Math.floor(magnitudePence / 100));
  const pence = String(magnitudePence % 100).padStart(2, '0');
  return `${amountPence < 0 ? '−' : ''}£${pounds}.${pence}`;
}

/** Returns `value` with at most `maxDecimalPlaces` and no trailing zeros. */
export function formatDecimal(value: number, maxDecimalPlaces: number): string {
  return String(Number(value.toFixed(maxDecimalPlaces)));
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 1e6) return `${Math.ceil(sizeBytes / 1e3)} KB`;
  if (sizeBytes < 1e9) return `${(sizeBytes / 1e6).toFixed(1)} MB`;
  return `${(sizeBytes / 1e9).toFixed(1)} GB`;
}
