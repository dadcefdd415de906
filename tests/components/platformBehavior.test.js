import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Platform, ScrollView, StyleSheet, TextInput } from "react-native";

import SelectField from "../../components/form/SelectField";
import TimeField from "../../components/form/TimeField";
import Banner from "../../components/ui/Banner";
import SheetScrollView from "../../components/ui/SheetScrollView";
import FeedbackProvider from "../../context/FeedbackProvider";
import { ServicesContext } from "../../context/ServicesContext";
import { createFakeAppState } from "../../dev/fakes/appState";
import { usePermission } from "../../hooks/usePermission";
import DateTimePicker from "../../services/device/DateTimePicker";

// Jest resolves modules for iOS, where the Android picker throws.
jest.spyOn(Picker.prototype, "render").mockReturnValue(null);

const services = {
  DateTimePicker,
  getTime: Date.now,
  appState: createFakeAppState(),
  reportError: (error) => console.error(error),
};

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <FeedbackProvider>{children}</FeedbackProvider>
    </ServicesContext>
  );
}

describe("on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  function renderPicker(onChange) {
    const options = [
      { value: "air", label: "Air" },
      { value: "bulk", label: "Bulk" },
    ];
    render(<SelectField label="Type" options={options} value="air" onChange={onChange} />, {
      wrapper: Providers,
    });
    return screen.UNSAFE_getByType(Picker);
  }

  test("a select field reports the value of the chosen item", () => {
    const handleChange = jest.fn();

    fireEvent(renderPicker(handleChange), "valueChange", "1");

    expect(handleChange).toHaveBeenCalledWith("bulk");
  });

  test("a select field's picker has an opacity above 0, so that TalkBack reaches it", () => {
    expect(StyleSheet.flatten(renderPicker().props.style).opacity).toBeGreaterThan(0);
  });

  test("a select field's accessible name includes its value", () => {
    expect(renderPicker().props.accessibilityLabel).toBe("Type · Air");
  });

  test("a time field drops the seconds of a picked time and keeps its UTC offset", async () => {
    const pickedDate = new Date("2026-11-01T01:30:42-05:00");
    jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockImplementation(({ onValueChange }) => onValueChange({}, pickedDate));
    const handleChange = jest.fn();
    render(<TimeField label="Start" value={null} onChange={handleChange} />, {
      wrapper: Providers,
    });

    fireEvent.press(screen.getByRole("button", { name: "Start" }));

    await waitFor(() => expect(handleChange).toHaveBeenCalledWith("2026-11-01T06:30:00.000Z"));
  });

  test("a denied permission is not requested again when its prompt closes", async () => {
    const camera = {
      getPermission: async () => "undetermined",
      requestPermission: jest.fn(async () => "denied"),
    };
    const { result } = renderHook(() => usePermission(camera, { shouldRequest: true }), {
      wrapper: Providers,
    });
    await waitFor(() => expect(result.current).toBe("denied"));

    await act(async () => services.appState.enterForeground());

    expect(camera.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe("on iOS", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "ios");
  });

  test("a sheet that shrinks to 200 points scrolls to an input that ends at 348", () => {
    const input = { measureLayout: (ancestor, onSuccess) => onSuccess(0, 300, 100, 48) };
    render(<SheetScrollView />);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce(input);

    fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 200 } } });

    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 160, animated: false });
  });

  test("an error banner is announced", () => {
    render(<Banner tone="danger" title="Not posted" message="Try again." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Not posted · Try again.",
    );
  });
});
