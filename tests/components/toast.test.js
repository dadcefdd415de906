import { act, renderHook, screen } from "@testing-library/react-native";

import FeedbackHost from "../../components/ui/FeedbackHost";
import { useFeedback } from "../../context/FeedbackContext";
import FeedbackProvider from "../../context/FeedbackProvider";
import { ServicesContext } from "../../context/ServicesContext";

const SERVICES = { haptics: { notifySuccess: jest.fn() } };
const TOAST_DURATION_MS = 2500;

function Providers({ children }) {
  return (
    <ServicesContext value={SERVICES}>
      <FeedbackProvider>
        {children}
        <FeedbackHost />
      </FeedbackProvider>
    </ServicesContext>
  );
}

function renderToast(message) {
  const { showSuccess } = renderHook(useFeedback, { wrapper: Providers }).result.current;
  act(() => showSuccess(message));
  return { showSuccess };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a toast is hidden after its duration", () => {
  renderToast("01 saved");
  const toast = screen.getByText("01 saved");

  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS));

  expect(toast).not.toBeOnTheScreen();
});

test("the timer of a toast does not hide a newer one that has not rendered yet", () => {
  const { showSuccess } = renderToast("01 saved");

  act(() => {
    showSuccess("02 saved");
    jest.advanceTimersByTime(TOAST_DURATION_MS);
  });

  expect(screen.getByText("02 saved")).toBeOnTheScreen();
});
