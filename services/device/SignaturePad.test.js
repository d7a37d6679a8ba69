import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import SignaturePad from './SignaturePad';

const mockInjectJavaScript = jest.fn();

// The real signature library runs on a WebView double, so its message protocol is under test.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, onMessage }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return <View testID="web-view" onMessage={onMessage} />;
  }
  return { WebView };
});

function renderPad() {
  mockInjectJavaScript.mockClear();
  const props = { ref: createRef(), onChange: jest.fn(), onDrawingChange: jest.fn() };
  render(<SignaturePad {...props} />);
  return props;
}

const postMessage = (data) =>
  fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });

test('reports the start and end of a stroke', () => {
  const { onDrawingChange } = renderPad();
  postMessage('BEGIN');
  postMessage('END');
  expect(onDrawingChange.mock.calls).toEqual([[true], [false]]);
});

test('reads the signature after a stroke', () => {
  renderPad();
  postMessage('END');
  expect(mockInjectJavaScript).toHaveBeenCalledWith('readSignature();true;');
});

test('delivers the image as base64 without the data URL prefix', () => {
  const { onChange } = renderPad();
  postMessage('data:image/png;base64,iVBORw0K');
  expect(onChange).toHaveBeenCalledWith('iVBORw0K');
});

test.each(['EMPTY', 'CLEAR'])('the %s message removes the signature', (message) => {
  const { onChange } = renderPad();
  postMessage(message);
  expect(onChange).toHaveBeenCalledWith(null);
});

test('clear() empties the canvas', () => {
  renderPad().ref.current.clear();
  expect(mockInjectJavaScript).toHaveBeenCalledWith('clearSignature();true;');
});
