import { Platform } from 'react-native';
import type { NativeViews } from '@/services/device/nativeViews';
import { AndroidDatePicker } from './AndroidDatePicker';
import { AndroidPdfViewer } from './AndroidPdfViewer';
import { IosDatePicker } from './IosDatePicker';
import { IosPdfViewer } from './IosPdfViewer';
import { SignaturePad } from './SignaturePad';

export const NATIVE_VIEWS: NativeViews =
  Platform.OS === 'ios'
    ? { SignaturePad, PdfViewer: IosPdfViewer, DatePicker: IosDatePicker }
    : { SignaturePad, PdfViewer: AndroidPdfViewer, DatePicker: AndroidDatePicker };
