import chunk from "lodash/chunk";
import isEqual from "lodash/isEqual";
import { Fragment, useMemo, useSyncExternalStore } from "react";

import FieldRow from "../form/FieldRow";
import Card from "../ui/Card";
import AnswerField from "./AnswerField";
import { findLastInputKey } from "./lastInput";

// The longest label that fits on one line of half a card.
const MAX_PAIRED_LABEL_LENGTH = 16;

// React visits every sibling of a changed field, so a long section is split into fragments.
const LINES_PER_FRAGMENT = 20;

function isShortNumber({ type, formula, hint, label }) {
  return type === "number" && !formula && !hint && label.length <= MAX_PAIRED_LABEL_LENGTH;
}

// Equal conditions make a pair appear and disappear together, so a focused input never remounts.
function canPairFields(first, second) {
  return (
    isShortNumber(first) && isShortNumber(second) && isEqual(first.conditions, second.conditions)
  );
}

/** Groups `fields` into lines of one field, or of two adjacent short numbers. */
function groupIntoLines(fields) {
  const lines = [];
  for (const field of fields) {
    const lastLine = lines.at(-1);
    if (lastLine?.length === 1 && canPairFields(lastLine[0], field)) {
      lastLine.push(field);
    } else {
      lines.push([field]);
    }
  }
  return lines;
}

/**
 * The visible ones of `fields` in a card. A form of several cards passes `mountedKeys`, the only
 * fields to render, and the `lastInputKey` of the whole form.
 */
export default function AnswerFieldsCard({
  store,
  fields,
  mountedKeys,
  lastInputKey,
  autoFocusKey,
  ...fieldProps
}) {
  const visibleKeys = useSyncExternalStore(store.subscribe, store.getVisibleKeys);
  const fragments = useMemo(() => chunk(groupIntoLines(fields), LINES_PER_FRAGMENT), [fields]);
  const renderedKeys = mountedKeys ?? visibleKeys;
  const lastKey = lastInputKey ?? findLastInputKey(fields, visibleKeys);

  function renderField({ key }) {
    return (
      <AnswerField
        key={key}
        {...fieldProps}
        store={store}
        fieldKey={key}
        autoFocus={key === autoFocusKey}
        isLastInput={key === lastKey}
      />
    );
  }

  function renderLine(line) {
    if (line.length === 1) {
      return renderField(line[0]);
    }
    return <FieldRow key={line[0].key}>{line.map(renderField)}</FieldRow>;
  }

  return (
    <Card>
      {fragments.map((lines, index) => (
        <Fragment key={index}>
          {lines.filter((line) => renderedKeys.has(line[0].key)).map(renderLine)}
        </Fragment>
      ))}
    </Card>
  );
}
