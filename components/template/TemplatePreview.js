import { useMemo, useState } from "react";

import { useFeedback } from "../../context/FeedbackContext";
import { compileTemplate } from "../../domain/forms/compileTemplate";
import { getInvalidStates } from "../../domain/forms/fieldStates";
import { createFormStore } from "../../domain/forms/formStore";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import PreviewRowSheet from "./PreviewRowSheet";
import TemplateForm from "./TemplateForm";

/** The inspector's form for `template`, with answers that exist only in memory. */
export default function TemplatePreview({ template, isSubmitted, onSubmit }) {
  const { showSuccess } = useFeedback();
  const [editedRow, setEditedRow] = useState(null);
  const store = useMemo(
    () => createFormStore({ fields: compileTemplate(template).fields, initialAnswers: {} }),
    [template],
  );

  function handleValidate() {
    onSubmit();
    if (getInvalidStates(store.getStates()).length === 0) {
      showSuccess("These answers would complete the form");
    }
  }

  return (
    <>
      <Banner
        tone="info"
        message="Try the form as an inspector would. These answers aren't saved."
      />
      <TemplateForm
        template={template}
        store={store}
        isSubmitted={isSubmitted}
        onOpenRow={(sectionKey, rowId) => setEditedRow({ sectionKey, rowId })}
      />
      <Button title="Check answers" variant="secondary" onPress={handleValidate} />
      {editedRow && (
        <PreviewRowSheet store={store} {...editedRow} onClose={() => setEditedRow(null)} />
      )}
    </>
  );
}
