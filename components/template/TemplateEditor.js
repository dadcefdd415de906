import { useState } from "react";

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

export default function TemplateEditor({ latestTemplate }) {
  const editor = useTemplateEditor(latestTemplate);
  const { template, errors, parseCurrentSource } = useTemplateSource(editor.source);
  const [view, setView] = useState("source");
  const [selection, setSelection] = useState(undefined);
  const [previewSubmitCount, setPreviewSubmitCount] = useState(0);

  function handleViewChange(nextView) {
    parseCurrentSource();
    setPreviewSubmitCount(0);
    setView(nextView);
  }

  function moveCaretToError({ offset }) {
    setView("source");
    setSelection({ start: offset, end: offset });
  }

  return (
    <AdminOnlyScreen
      title={`${SPECIALTY_LABELS[latestTemplate.specialty]} template`}
      subtitle={
        editor.hasDraft
          ? `Draft from version ${editor.baseVersion}`
          : `Version ${editor.baseVersion}`
      }
      headerBadge={null}
      headerAction={
        editor.hasDraft && (
          <IconButton icon="trash-outline" label="Discard draft" onPress={editor.discardDraft} />
        )
      }
      toolbar={
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={handleViewChange}
        />
      }
      isScrollable={view === "preview"}
      submitCount={previewSubmitCount}
      footer={
        <Button
          title={`Publish version ${latestTemplate.version + 1}`}
          onPress={() => editor.publishDraft(parseCurrentSource())}
        />
      }
    >
      {view === "source" && (
        <TemplateSourceEditor
          source={editor.source}
          template={template}
          errors={errors}
          selection={selection}
          notice={
            <PublishNotice latestTemplate={latestTemplate} baseVersion={editor.baseVersion} />
          }
          onChange={editor.setSource}
          onSelectError={moveCaretToError}
          onSelectionChange={() => setSelection(undefined)}
        />
      )}
      {view === "preview" && template && (
        <TemplatePreview
          template={template}
          isSubmitted={previewSubmitCount > 0}
          onSubmit={() => setPreviewSubmitCount(previewSubmitCount + 1)}
        />
      )}
      {view === "preview" && !template && (
        <TemplateErrorList errors={errors} onSelect={moveCaretToError} />
      )}
    </AdminOnlyScreen>
  );
}
