import { render, screen } from '@testing-library/react-native';
import DocumentView from './DocumentView';

// Only the native parts are replaced, so the library's own components run.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: {},
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: {},
}));

const createView = (html) => <DocumentView html={html} label="Quote Q-0007" />;
const getNativeProps = () => screen.getByLabelText('Quote Q-0007').props;

test('passes the document to the native view', () => {
  render(createView('<p>Quote</p>'));

  expect(getNativeProps().newSource).toMatchObject({ html: '<p>Quote</p>' });
});

test('runs no script in the document', () => {
  render(createView('<p>Quote</p>'));

  expect(getNativeProps().javaScriptEnabled).toBe(false);
});

test('shows a new document without a warning', () => {
  const warn = jest.spyOn(console, 'warn');
  render(createView('<p>Draft</p>'));

  screen.rerender(createView('<p>Sent</p>'));

  expect(warn).not.toHaveBeenCalled();
});
