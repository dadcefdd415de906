import { useState } from "react";

import { useServices } from "../../context/ServicesContext";
import { formatDecimalInput, parseDecimal } from "../../domain/numbers";
import NumberField from "../form/NumberField";

function parseNumberAnswer(text, decimalSeparator) {
  return text.trim() === "" ? null : (parseDecimal(text, decimalSeparator).value ?? text);
}

function formatNumberAnswer(answer, decimalSeparator) {
  return typeof answer === "string" ? answer : formatDecimalInput(answer, decimalSeparator);
}

/**
 * `value` is the stored answer: a number, null, or text that does not parse. `error` is withheld
 * while a number is being typed, since "7" may be out of range as a prefix of "75".
 */
export default function NumberAnswerField({ value, onChange, error, isSubmitted, ...fieldProps }) {
  const { decimalSeparator } = useServices();
  const [typedText, setTypedText] = useState("");
  const [isTyping, setIsTyping] = useState(false);
  // "1." and "1.50" stay as typed, unless the answer has since changed on another device.
  const isTypedTextCurrent = parseNumberAnswer(typedText, decimalSeparator) === value;

  function handleChange(text) {
    setTypedText(text);
    setIsTyping(true);
    onChange(parseNumberAnswer(text, decimalSeparator));
  }

  return (
    <NumberField
      {...fieldProps}
      value={isTypedTextCurrent ? typedText : formatNumberAnswer(value, decimalSeparator)}
      error={isTyping && !isSubmitted ? null : error}
      onChange={handleChange}
      onBlur={() => setIsTyping(false)}
    />
  );
}
