import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useColorScheme } from "react-native";

const INPUTS_BY_MODE = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};

export default function DateTimePicker({ mode, value, onChange, renderSheet }) {
  const colorScheme = useColorScheme();
  const { type, pattern } = INPUTS_BY_MODE[mode];

  function handleChange({ target }) {
    if (target.value) {
      onChange(parseISO(target.value));
    }
  }

  return renderSheet(
    <input
      data-testid="date-time-picker"
      aria-label="Date and time picker"
      type={type}
      defaultValue={format(value, pattern)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme }}
    />,
  );
}

const INPUT_STYLE = {
  margin: 16,
  padding: 14,
  border: "1px solid gray",
  borderRadius: 10,
  font: "18px system-ui, sans-serif",
};
