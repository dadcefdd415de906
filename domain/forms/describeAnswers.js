import { compileTemplate } from "./compileTemplate";
import { getFieldStates } from "./fieldStates";
import { formatAnswer, NO_VALUE_TEXT } from "./formatAnswer";

function describeItems(states) {
  return states
    .map((state) => ({
      label: state.field.label,
      text: formatAnswer(state),
      isMultiline: state.field.multiline === true,
      // The hint of a calculated field states its assumptions, which a reader needs too.
      note: (state.field.formula && state.field.hint) || null,
    }))
    .filter((item) => item.text !== null);
}

function describeTable({ field, rows = [] }) {
  const columns = field.fields
    .map(({ key, label }) => ({
      label,
      cells: rows.map((row) => formatAnswer(row.states.get(key))),
    }))
    .filter(({ cells }) => cells.some((text) => text !== null));
  if (columns.length === 0) {
    return null;
  }
  return {
    columns: columns.map(({ label }) => label),
    rows: rows.map((row, index) => columns.map(({ cells }) => cells[index] ?? NO_VALUE_TEXT)),
  };
}

/**
 * Returns the visible answers as display text: `[{ title, items, table }]`. An ordinary section has
 * `items: [{ label, text, isMultiline, note }]` and a null `table`; a repeating section has no items
 * and `table: { columns: [label], rows: [[text]] }`. Unanswered fields, columns and sections are
 * omitted.
 */
export function describeAnswers(template, answers) {
  const states = getFieldStates(template, answers);
  return compileTemplate(template)
    .sections.map(({ title, repeats, fields }) => {
      const sectionStates = fields.map(({ key }) => states.get(key));
      return repeats
        ? { title, items: [], table: describeTable(sectionStates[0]) }
        : { title, items: describeItems(sectionStates), table: null };
    })
    .filter(({ items, table }) => items.length > 0 || table !== null);
}
