const NO_BREAK_SPACE = "\u00A0";

const UNBREAKABLE_PHRASE_PATTERNS = [
  / ·/, // A separator dot never starts a line.
  /\d [AP]M\b/, // 3:05 PM
  /\d \S+\//, // 0.01 f/cc
  /\d (sample|photo)/, // 1 sample
  /\b[A-Z]{2} \d{5}\b/, // NJ 07032
  /(Suite|Unit) \d/, // Suite 210
  /\d CFR \d/, // 40 CFR 61.141
];
const UNBREAKABLE_PHRASE_PATTERN = new RegExp(
  UNBREAKABLE_PHRASE_PATTERNS.map((pattern) => pattern.source).join("|"),
  "g",
);

/** Returns `text` with no-break spaces in the phrases that must stay on one line. */
export function insertNoBreakSpaces(text) {
  return text.replace(UNBREAKABLE_PHRASE_PATTERN, (phrase) =>
    phrase.replaceAll(" ", NO_BREAK_SPACE),
  );
}
