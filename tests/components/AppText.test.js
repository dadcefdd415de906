import { render, screen } from "@testing-library/react-native";

import AppText from "../../components/ui/AppText";

test.each([
  ["Side A · Wall", ["Side", "A ·", "Wall"]],
  ["Today, 3:05 PM", ["Today,", "3:05 PM"]],
  ["Limit 0.01 f/cc", ["Limit", "0.01 f/cc"]],
  ["Ready. 1 sample left", ["Ready.", "1 sample", "left"]],
  ["418 Linden Avenue", ["418", "Linden", "Avenue"]],
  ["Kearny, NJ 07032", ["Kearny,", "NJ 07032"]],
  ["Meridian Plaza, Suite 210", ["Meridian", "Plaza,", "Suite 210"]],
  ["May be required (40 CFR 61.141)", ["May", "be", "required", "(40 CFR 61.141)"]],
])("%j can wrap only between %j", (text, expectedSegments) => {
  render(<AppText>{text}</AppText>);

  const segments = screen.getByText(text).props.children.split(" ");

  expect(segments.map((segment) => segment.replaceAll("\u00A0", " "))).toEqual(expectedSegments);
});

test("selectable text keeps its ordinary spaces", () => {
  render(<AppText selectable>Kearny, NJ 07032</AppText>);

  expect(screen.getByText(/Kearny/).props.children).toBe("Kearny, NJ 07032");
});
