import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { initializeI18n } from "../i18n/initializeI18n";
import { NativeDatePicker } from "./NativeDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("expo-router", () => ({ useNavigation: () => ({ addListener: jest.fn() }) }));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
// A timestamp without an offset is parsed in the local time zone.
const PICKED_TIME = new Date("2026-05-31T23:30");
const EXPECTED_OPTIONS = {
  mode: "date",
  value: new Date("2026-06-01T00:00"),
  minimumDate: new Date("2026-01-01T00:00"),
  maximumDate: new Date("2026-06-17T23:59:59.999"),
};

const onConfirm = jest.fn();
const onCancel = jest.fn();

function TestPicker() {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <NativeDatePicker
        title="Date"
        initialDate="2026-06-01"
        minimumDate="2026-01-01"
        maximumDate="2026-06-17"
        onConfirm={(date) => onConfirm(date)}
        onCancel={onCancel}
      />
    </SafeAreaInsetsContext>
  );
}

beforeAll(initializeI18n);
beforeEach(() => jest.clearAllMocks());

describe("on Android", () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    render(<TestPicker />);
  });

  test("opens the dialog with local dates", () => {
    expect(getDialogOptions()).toMatchObject(EXPECTED_OPTIONS);
  });

  test("does not open the dialog again when a callback changes", () => {
    screen.rerender(<TestPicker />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test("confirms the picked local date", () => {
    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_TIME);

    expect(onConfirm).toHaveBeenCalledWith("2026-05-31");
  });

  test("cancels when the dialog fails to open", () => {
    getDialogOptions()?.onError?.(new Error("The activity is not attached"));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test("cancels when the dialog is dismissed", () => {
    getDialogOptions()?.onDismiss?.();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe("on iOS", () => {
  const getCalendarProps = () => jest.mocked(DateTimePicker).mock.lastCall?.[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "ios");
    render(<TestPicker />);
  });

  test("shows the inline calendar with local dates", () => {
    expect(getCalendarProps()).toMatchObject({ ...EXPECTED_OPTIONS, display: "inline" });
  });

  test("confirms the picked local date once, on Done", () => {
    act(() => getCalendarProps()?.onValueChange?.(CHANGE_EVENT, PICKED_TIME));

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onConfirm.mock.calls).toEqual([["2026-05-31"]]);
  });
});
