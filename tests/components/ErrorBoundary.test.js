import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import ErrorBoundary from "../../app/ErrorBoundary";
import FeedbackProvider from "../../context/FeedbackProvider";
import { ServicesContext } from "../../context/ServicesContext";
import { takeConsoleErrors } from "../support/consoleErrors";
import { pressButton } from "../support/interactions";

function renderFailingContent() {
  const services = { reportError: jest.fn(), system: { hideSplashScreen: jest.fn() } };
  const Content = jest.fn(() => {
    throw new Error("Render failed");
  });
  render(
    <ServicesContext value={services}>
      <FeedbackProvider>
        <ErrorBoundary>
          <Content />
        </ErrorBoundary>
      </FeedbackProvider>
    </ServicesContext>,
  );
  // React logs every error that a boundary catches.
  takeConsoleErrors();
  return { services, Content };
}

test("reports a render error", async () => {
  const { services } = renderFailingContent();

  await screen.findByText("This screen ran into a problem");

  expect(services.reportError).toHaveBeenCalledWith(new Error("Render failed"));
});

test("renders the content again after Reopen", async () => {
  const { Content } = renderFailingContent();
  Content.mockReturnValue(<Text>Home</Text>);

  await pressButton("Reopen Labbound");

  expect(screen.getByText("Home")).toBeVisible();
});
