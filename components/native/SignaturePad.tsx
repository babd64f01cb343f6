import { noop, withTimeout } from 'es-toolkit';
import { useImperativeHandle, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { FIXED_COLORS } from '@/constants/theme';
import type { SignatureCapture, SignaturePadProps } from '@/services/device/nativeViews';
import { fitPointGroups, type PointGroup } from './fitPointGroups';

const REPLY_TIMEOUT_MS = 10_000;

/** Hides the library's frame and buttons. It is constant because a change clears the canvas. */
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none; box-shadow: none; background: transparent;
  }
  .m-signature-pad--footer { display: none; }`;

type ReplyHandlerRef = RefObject<(reply: string) => void>;

/** The canvas runs in a WebView and answers each request through a callback prop. */
function waitForReply(handlerRef: ReplyHandlerRef, sendRequest: () => void): Promise<string> {
  const reply = new Promise<string>((resolve) => {
    handlerRef.current = resolve;
  });
  sendRequest();
  return withTimeout(() => reply, REPLY_TIMEOUT_MS);
}

export function SignaturePad({ ref, onStrokeEnd }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);
  const sizeRef = useRef({ width: 0, height: 0 });
  const pointsHandlerRef: ReplyHandlerRef = useRef(noop);
  const imageHandlerRef: ReplyHandlerRef = useRef(noop);

  async function captureSignature(): Promise<SignatureCapture | null> {
    const canvas = canvasRef.current;
    if (!canvas) return null;
    const pointGroups: PointGroup[] = JSON.parse(
      await waitForReply(pointsHandlerRef, canvas.getData),
    );
    if (pointGroups.length === 0) return null;

    // A rotation of the device can leave strokes outside the canvas, which would clip the image.
    canvas.fromData(fitPointGroups(pointGroups, sizeRef.current));
    const dataUri = await waitForReply(imageHandlerRef, canvas.readSignature);
    return {
      pngBase64: dataUri.split(',')[1],
      strokes: pointGroups.map(({ points }) => points.map(({ x, y }) => ({ x, y }))),
    };
  }

  useImperativeHandle(ref, () => ({
    clearStrokes: () => canvasRef.current?.clearSignature(),
    captureSignature,
  }));

  return (
    <View
      onLayout={({ nativeEvent }) => {
        sizeRef.current = nativeEvent.layout;
      }}
      style={styles.pad}
    >
      <SignatureCanvas
        ref={canvasRef}
        trimWhitespace
        minWidth={1.2}
        maxWidth={2.6}
        minDistance={2}
        webStyle={PAGE_STYLE}
        webviewContainerStyle={styles.pad}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        onEnd={onStrokeEnd}
        onGetData={(json) => pointsHandlerRef.current(json)}
        onOK={(dataUri) => imageHandlerRef.current(dataUri)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, backgroundColor: FIXED_COLORS.transparent },
});
