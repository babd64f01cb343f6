import { useImperativeHandle, useRef } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import type {
  DatePickerProps,
  NativeViews,
  PdfViewerProps,
  SignaturePadProps,
} from '@/services/device/nativeViews';
import { SIGNATURE_CAPTURE } from './testImages';

/** A press draws one stroke. */
function SignaturePad({ ref, onStrokeEnd }: SignaturePadProps) {
  const hasStroke = useRef(false);
  useImperativeHandle(ref, () => ({
    clearStrokes() {
      hasStroke.current = false;
    },
    captureSignature: async () => (hasStroke.current ? SIGNATURE_CAPTURE : null),
  }));

  function drawStroke() {
    hasStroke.current = true;
    onStrokeEnd();
  }

  return <Pressable testID="signature-pad" onPress={drawStroke} />;
}

function PdfViewer({ uri }: PdfViewerProps) {
  return <View testID="pdf-viewer" accessibilityValue={{ text: uri }} />;
}

/** Changing the text to `YYYY-MM-DD` selects that date, and a blur dismisses the picker. */
function DatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  return (
    <TextInput testID="date-picker" value={value} onChangeText={onSelect} onBlur={onDismiss} />
  );
}

export const FAKE_VIEWS: NativeViews = { SignaturePad, PdfViewer, DatePicker };
