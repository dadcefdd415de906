import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import Button from "../../components/ui/Button";
import FeedbackHost from "../../components/ui/FeedbackHost";
import { useFeedback } from "../../context/FeedbackContext";
import FeedbackProvider from "../../context/FeedbackProvider";
import { ServicesContext } from "../../context/ServicesContext";
import { waitForNextFrame } from "../../utils/waitForNextFrame";
import { pressButton } from "../support/interactions";

function ConfirmingButton({ title, onConfirm }) {
  const { confirmAction } = useFeedback();

  async function handlePress() {
    if (await confirmAction({ title: `${title}?`, confirmTitle: "Confirm" })) {
      await onConfirm(title);
    }
  }

  return <Button title={title} onPress={handlePress} />;
}

/** Returns the action of both buttons, whose promise stays pending. */
function renderButtons() {
  const handleConfirm = jest.fn(() => new Promise(() => {}));
  render(
    <ServicesContext value={{}}>
      <FeedbackProvider>
        <ConfirmingButton title="Archive" onConfirm={handleConfirm} />
        <ConfirmingButton title="Publish" onConfirm={handleConfirm} />
        <FeedbackHost />
      </FeedbackProvider>
    </ServicesContext>,
  );
  return handleConfirm;
}

// An open dialog hides the rest of the screen from accessibility queries.
function getButton(name) {
  return screen.getByRole("button", { name, includeHiddenElements: true });
}

test("a button is not busy while its confirmation is open", async () => {
  renderButtons();

  await pressButton("Archive");

  expect(screen.getByText("Archive?")).toBeOnTheScreen();
  expect(getButton("Archive")).not.toBeBusy();
});

test("a button is not busy in the frame after Cancel", async () => {
  renderButtons();
  await pressButton("Archive");

  fireEvent.press(getButton("Cancel"));

  expect(getButton("Archive")).not.toBeBusy();
  await act(waitForNextFrame);
});

test("a button is busy while the confirmed action is pending", async () => {
  renderButtons();

  await pressButton("Archive");
  await pressButton("Confirm");

  await waitFor(() => expect(getButton("Archive")).toBeBusy());
});

test("a double tap on a button and on its confirmation runs the action once", async () => {
  const handleConfirm = renderButtons();

  for (const name of ["Archive", "Confirm"]) {
    await act(async () => {
      fireEvent.press(getButton(name));
      fireEvent.press(getButton(name));
    });
  }

  await waitFor(() => expect(getButton("Archive")).toBeBusy());
  await act(waitForNextFrame);
  expect(handleConfirm).toHaveBeenCalledTimes(1);
});

test("a button works again after another confirmation has replaced its own", async () => {
  renderButtons();
  const publishButton = getButton("Publish");
  await pressButton("Archive");
  await act(async () => fireEvent.press(publishButton));
  await pressButton("Cancel");
  await act(waitForNextFrame);

  await pressButton("Archive");

  expect(screen.getByText("Archive?")).toBeOnTheScreen();
});
