import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";

import { createEmitter } from "../../utils/emitter";
import { evaluateFields } from "./fieldStates";

/**
 * Holds the answers of an open form or row, and their evaluated states. A field's state and the
 * set of visible keys keep their identity until they change, so a subscriber can watch just one.
 * `onChange(key, answer)` reports `setAnswer` calls, but not `replaceAnswers`.
 */
export function createFormStore({ fields, initialAnswers, outerStates, onChange }) {
  const { emit, subscribe } = createEmitter();
  let answers = initialAnswers;
  let states = evaluateFields(fields, answers, { outerStates });
  let visibleKeys = collectVisibleKeys();

  function collectVisibleKeys() {
    return new Set(fields.map(({ key }) => key).filter((key) => states.get(key).isVisible));
  }

  function applyAnswers(nextAnswers) {
    answers = nextAnswers;
    states = evaluateFields(fields, answers, { previousStates: states, outerStates });
    if (fields.some(({ key }) => states.get(key).isVisible !== visibleKeys.has(key))) {
      visibleKeys = collectVisibleKeys();
    }
    emit();
  }

  return {
    getAnswers: () => answers,
    getStates: () => states,
    getVisibleKeys: () => visibleKeys,
    subscribe,

    setAnswer(key, answer) {
      applyAnswers({ ...answers, [key]: answer });
      onChange?.(key, answer);
    },

    /** Replaces every answer. One that is equal by value keeps its identity, and so its state. */
    replaceAnswers(nextAnswers) {
      applyAnswers(
        mapValues(nextAnswers, (answer, key) =>
          isEqual(answer, answers[key]) ? answers[key] : answer,
        ),
      );
    },
  };
}
