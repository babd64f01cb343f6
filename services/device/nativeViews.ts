import type { ComponentType, Ref } from 'react';
import type { Point } from '@/domain/primitives';

export interface SignatureCapture {
  /** Black on transparent, cropped to the strokes. */
  pngBase64: string;
  /** Each stroke is a list of points in pad coordinates. */
  strokes: Point[][];
}

export interface SignaturePadHandle {
  clearStrokes(): void;
  /** Returns null when the pad is empty. */
  captureSignature(): Promise<SignatureCapture | null>;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  onStrokeEnd(): void;
}

export interface PdfViewerProps {
  /** A `FileStore` URI. */
  uri: string;
}

/** Mounted while the user picks a date. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  maximumDate?: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** Views backed by native code. The signature pad and the PDF viewer fill their parent. */
export interface NativeViews {
  SignaturePad: ComponentType<SignaturePadProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
