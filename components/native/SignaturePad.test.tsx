import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { SignaturePad } from './SignaturePad';

let mockPointGroups;

// Answers the scripts that react-native-signature-canvas injects, as its page does.
jest.mock('react-native-webview', () => ({
  WebView({ ref, onMessage }) {
    const postMessage = (data) => onMessage({ nativeEvent: { data } });
    jest.requireActual('react').useImperativeHandle(ref, () => ({
      injectJavaScript(script) {
        postMessage(
          script.startsWith('readSignature')
            ? 'data:image/png;base64,AQID'
            : JSON.stringify(mockPointGroups),
        );
      },
    }));
    return null;
  },
}));

async function captureSignature(pointGroups) {
  mockPointGroups = pointGroups;
  const ref = createRef();
  await render(<SignaturePad ref={ref} onStrokeEnd={() => {}} />);
  await fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } });
  return ref.current.captureSignature();
}

test('captures nothing from an empty pad', async () => {
  expect(await captureSignature([])).toBeNull();
});

test('captures the image and the strokes', async () => {
  expect(await captureSignature([{ color: 'black', points: [{ x: 10, y: 20, time: 1 }] }])).toEqual(
    {
      pngBase64: 'AQID',
      strokes: [[{ x: 10, y: 20 }]],
    },
  );
});
