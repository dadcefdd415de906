import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Children } from "react";

// Each function waits for its element. `name` and `label` are an exact string or a RegExp.

async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Presses the last enabled match, which is the one in an open sheet or dialog. */
export async function pressByRole(role, name) {
  const elements = await screen.findAllByRole(role, { name, disabled: false });
  await pressElement(elements.at(-1));
}

export function pressButton(name) {
  return pressByRole("button", name);
}

export async function pressText(text) {
  const elements = await screen.findAllByText(text);
  await pressElement(elements.at(-1));
}

/** Replaces the text of the input with `label`. */
export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}

/** Chooses `optionLabel` in the SelectField with `label`. */
export async function selectOption(label, optionLabel) {
  await pressButton(label);
  // The native wheel exposes no accessible children.
  const picker = screen.UNSAFE_getByType(Picker);
  const items = Children.toArray(picker.props.children).map((child) => child.props);
  expect(items.map((item) => item.label)).toContain(optionLabel);
  fireEvent(picker, "valueChange", items.find((item) => item.label === optionLabel).value);
  await pressButton("Done");
}

/** Presses `optionLabel` in the YesNoField, MultiSelectField or SegmentedControl with `label`. */
export async function pressOption(label, optionLabel) {
  const group = await screen.findByLabelText(label);
  await pressElement(within(group).getByLabelText(optionLabel));
}

/** Sets a DateField or TimeField. `isoText` is local time unless it has an offset. */
export async function pickDate(label, isoText) {
  await pressButton(label);
  fireEvent.changeText(await screen.findByTestId("date-time-picker"), isoText);
  await pressButton("Done");
}

export async function drawSignature() {
  await pressElement(await screen.findByTestId("signature-pad"));
}

export async function scanBarcode(device, text) {
  await screen.findByTestId("camera-view");
  await act(async () => device.camera.showBarcode(text));
}
