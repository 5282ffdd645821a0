import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, render, screen } from "@testing-library/react-native";
import { WebView } from "react-native-webview";
import { DatePicker } from "../../src/services/DatePicker";
import { DocumentView } from "../../src/services/DocumentView";
import { testOnAndroid, testOnIos } from "./platformTests";

jest.mock("react-native-webview", () => ({ WebView: jest.fn(() => null) }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const DATE = new Date(2026, 2, 30);
const PICKED_DATE = new Date(2026, 3, 5);

function renderWebViewProps() {
  render(<DocumentView html="<p>a</p>" accessibilityLabel="Quote" />);
  return WebView.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test("a document is shown without scripts", () => {
  expect(renderWebViewProps()).toMatchObject({ source: { html: "<p>a</p>" }, javaScriptEnabled: false });
});

test.each([
  ["about:blank", true],
  ["https://example.com", false],
  ["tel:123", false],
])("a document may load %s: %s", (url, expected) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each(["onContentProcessDidTerminate", "onRenderProcessGone"])("%s replaces the dead view", (eventName) => {
  const props = renderWebViewProps();
  const deadView = screen.UNSAFE_getByType(WebView);
  act(() => props[eventName]());
  expect(screen.UNSAFE_getByType(WebView) === deadView).toBe(false);
});

testOnIos("the inline calendar reports the picked date", () => {
  const onChange = jest.fn();
  render(<DatePicker value={DATE} onChange={onChange} />);
  DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_DATE);
  expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
});

testOnAndroid("the date dialog reports the picked date", () => {
  const onChange = jest.fn();
  render(<DatePicker value={DATE} onChange={onChange} />);
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);
  expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
});

testOnAndroid("the date dialog does not reopen when its callbacks change", () => {
  const { rerender } = render(<DatePicker value={DATE} onChange={() => {}} />);
  rerender(<DatePicker value={DATE} onChange={() => {}} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
