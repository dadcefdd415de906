import { useState } from "react";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { SPECIALTY_LABELS } from "../../domain/specialties";
import { useTemplateEditor } from "../../hooks/useTemplateEditor";
import { useTemplateSource } from "../../hooks/useTemplateSource";
import { buildOptions } from "../../utils/format";
import AdminOnlyScreen from "../admin/AdminOnlyScreen";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import SegmentedControl from "../ui/SegmentedControl";
import PublishNotice from "./PublishNotice";
import TemplateErrorList from "./TemplateErrorList";
import TemplatePreview from "./TemplatePreview";
import TemplateSourceEditor from "./TemplateSourceEditor";

const VIEW_OPTIONS = buildOptions({ source: "JSON", preview: "Preview" });

function describeVersion({ hasDraft, baseVersion }) {
  return hasDraft ? `Draft from version ${baseVersion}` : `Version ${baseVersion}`;
}

function renderHeaderAction({ hasDraft, discardDraft }, isTypingSource) {
  if (isTypingSource) {
    return <IconButton icon="checkmark" label="Done" color="primary" onPress={Keyboard.dismiss} />;
  }
  return (
    hasDraft && <IconButton icon="trash-outline" label="Discard draft" onPress={discardDraft} />
  );
}

/** `view` is a value of VIEW_OPTIONS. Returning to the source restores its `caret`. */
function useEditorView() {
  const [view, setView] = useState("source");
  const [caret, setCaret] = useState({ offset: 0, isRequested: false });
  const [previewSubmitCount, setPreviewSubmitCount] = useState(0);

  function selectView(nextView) {
    setPreviewSubmitCount(0);
    setCaret({ ...caret, isRequested: caret.offset > 0 });
    setView(nextView);
  }

  function moveCaretToError({ offset }) {
    setView("source");
    setCaret({ offset, isRequested: true });
  }

  function submitPreview() {
    setPreviewSubmitCount(previewSubmitCount + 1);
  }

  return { view, caret, previewSubmitCount, selectView, setCaret, moveCaretToError, submitPreview };
}

export default function TemplateEditor({ latestTemplate }) {
  const editor = useTemplateEditor(latestTemplate);
  const { template, errors, parseCurrentSource } = useTemplateSource(editor.source);
  const { view, caret, previewSubmitCount, ...viewActions } = useEditorView();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // The toolbar and footer would leave only a few lines of text above the keyboard.
  const isTypingSource = view === "source" && keyboardHeight > 0;

  function handleViewChange(nextView) {
    parseCurrentSource();
    viewActions.selectView(nextView);
  }

  const viewSwitch = (
    <SegmentedControl
      label="View"
      options={VIEW_OPTIONS}
      value={view}
      onChange={handleViewChange}
    />
  );
  const publishButton = (
    <Button
      title={`Publish version ${latestTemplate.version + 1}`}
      onPress={() => editor.publishDraft(parseCurrentSource())}
    />
  );

  return (
    <AdminOnlyScreen
      title={`${SPECIALTY_LABELS[latestTemplate.specialty]} template`}
      subtitle={describeVersion(editor)}
      headerBadge={null}
      headerAction={renderHeaderAction(editor, isTypingSource)}
      toolbar={!isTypingSource && viewSwitch}
      footer={!isTypingSource && publishButton}
      isScrollable={view === "preview"}
      submitCount={previewSubmitCount}
    >
      {view === "source" && (
        <TemplateSourceEditor
          source={editor.source}
          template={template}
          errors={errors}
          caret={caret}
          keyboardHeight={keyboardHeight}
          notice={
            <PublishNotice latestTemplate={latestTemplate} baseVersion={editor.baseVersion} />
          }
          onChange={editor.setSource}
          onSelectError={viewActions.moveCaretToError}
          onCaretChange={viewActions.setCaret}
        />
      )}
      {view === "preview" && template && (
        <TemplatePreview
          template={template}
          isSubmitted={previewSubmitCount > 0}
          onSubmit={viewActions.submitPreview}
        />
      )}
      {view === "preview" && !template && (
        <TemplateErrorList errors={errors} onSelect={viewActions.moveCaretToError} />
      )}
    </AdminOnlyScreen>
  );
}
