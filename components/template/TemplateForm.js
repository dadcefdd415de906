import { Fragment, memo, startTransition, useEffect, useState, useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";

import { compileTemplate } from "../../domain/forms/compileTemplate";
import { SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import SectionHeader from "../ui/SectionHeader";
import AnswerFieldsCard from "./AnswerFieldsCard";
import { findLastInputKey } from "./lastInput";
import RepeatingSectionCard from "./RepeatingSectionCard";

const FIELDS_PER_BATCH = 25;

/**
 * Returns how many fields to mount: one batch at first, then more in interruptible renders.
 * A recycling list would reorder the native views, which the Next key and screen readers follow.
 */
function useMountedFieldCount(fieldCount) {
  const [mountedCount, setMountedCount] = useState(FIELDS_PER_BATCH);
  useEffect(() => {
    if (mountedCount < fieldCount) {
      startTransition(() => setMountedCount(mountedCount + FIELDS_PER_BATCH));
    }
  }, [mountedCount, fieldCount]);
  return mountedCount;
}

/**
 * The visible sections of `template`, as children of a scrolling Screen.
 * `onOpenRow(sectionKey, rowId)` opens a row of a repeating section, or a new one with no `rowId`.
 * A template preview has no `inspectionId`.
 */
function TemplateForm({
  template,
  store,
  inspectionId,
  isSubmitted,
  isReadOnly,
  onOpenRow,
  onOpenRowList,
}) {
  const { sections, fields } = compileTemplate(template);
  const visibleKeys = useSyncExternalStore(store.subscribe, store.getVisibleKeys);
  const mountedCount = useMountedFieldCount(fields.length);
  // The screen can scroll only to an error that is mounted.
  const mountedKeys = isSubmitted ? visibleKeys : new Set([...visibleKeys].slice(0, mountedCount));
  const lastInputKey = findLastInputKey(fields, visibleKeys);
  const cardProps = { store, isSubmitted, isReadOnly };

  return sections
    .filter((section) => section.fields.some(({ key }) => mountedKeys.has(key)))
    .map((section) => (
      <Fragment key={section.key}>
        <SectionHeader title={section.title} />
        {Boolean(section.hint) && !isReadOnly && (
          <AppText variant="detail" color="mutedText" style={styles.hint}>
            {section.hint}
          </AppText>
        )}
        {section.repeats ? (
          <RepeatingSectionCard
            {...cardProps}
            inspectionId={inspectionId}
            sectionKey={section.key}
            onOpenRow={onOpenRow}
            onOpenRowList={onOpenRowList}
          />
        ) : (
          <AnswerFieldsCard
            {...cardProps}
            fields={section.fields}
            mountedKeys={mountedKeys}
            lastInputKey={lastInputKey}
          />
        )}
      </Fragment>
    ));
}

export default memo(TemplateForm);

const styles = StyleSheet.create({
  hint: { marginTop: -SPACING.md },
});
