import { render, screen } from "@testing-library/react-native";
import times from "lodash/times";

import SearchSheet from "../../components/ui/SearchSheet";
import FeedbackProvider from "../../context/FeedbackProvider";
import { ServicesContext } from "../../context/ServicesContext";

function renderLabSheet(optionCount) {
  const options = times(optionCount, (index) => ({ value: index, label: `Lab ${index + 1}` }));
  render(
    <ServicesContext value={{}}>
      <FeedbackProvider>
        <SearchSheet isVisible title="Lab" noun="labs" options={options} />
      </FeedbackProvider>
    </ServicesContext>,
  );
}

test("lists six options without a search bar", async () => {
  renderLabSheet(6);

  expect(await screen.findAllByRole("button", { name: /^Lab \d/ })).toHaveLength(6);
  expect(screen.queryByLabelText("Search labs")).toBeNull();
});

test("has a search bar for seven options", async () => {
  renderLabSheet(7);

  expect(await screen.findByLabelText("Search labs")).toBeOnTheScreen();
});
