import { memo, useState } from "react";

import { isMoldMethod } from "../../domain/results/analytes";
import { isBulkAsbestosMethod } from "../../domain/results/findings";
import FieldError from "../form/FieldError";
import FieldRow from "../form/FieldRow";
import TextField from "../form/TextField";
import Card from "../ui/Card";
import SectionHeader from "../ui/SectionHeader";
import ResultValueFields from "./ResultValueFields";

/** `onRemove` is null for a sample's only finding. */
function FindingEditor({ line, input, inputIndex, error, hasAutoFocus, onChangeInput, onRemove }) {
  const { sampleId, method } = line;
  const [isFocused, setIsFocused] = useState(false);
  // Latched, so that clearing the text does not unmount the focused field.
  const [hasLayerField, setHasLayerField] = useState(isBulkAsbestosMethod(method));
  if (!hasLayerField && input.layer !== "") {
    setHasLayerField(true);
  }

  const name = `finding ${inputIndex + 1}`;
  const visibleError = isFocused || input.text === "" ? null : error;
  const handleChange = (changes) => onChangeInput(sampleId, inputIndex, changes);
  return (
    <Card>
      <SectionHeader
        title={`Finding ${inputIndex + 1}`}
        actionTitle={onRemove && "Remove"}
        actionLabel={`Remove ${name}`}
        onAction={() => onRemove(inputIndex, input)}
      />
      <FieldRow>
        {hasLayerField && (
          <TextField
            label="Layer"
            aria-label={`Layer for ${name}`}
            value={input.layer}
            onChange={(layer) => handleChange({ layer })}
          />
        )}
        <TextField
          label={isMoldMethod(method) ? "Taxon" : "Analyte"}
          aria-label={`${isMoldMethod(method) ? "Taxon" : "Analyte"} for ${name}`}
          autoCorrect={false}
          value={input.analyte}
          onChange={(analyte) => handleChange({ analyte })}
        />
      </FieldRow>
      <ResultValueFields
        name={name}
        input={input}
        method={method}
        autoFocus={hasAutoFocus}
        hasError={Boolean(visibleError)}
        onChange={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <FieldError message={visibleError} />
    </Card>
  );
}

export default memo(FindingEditor);
