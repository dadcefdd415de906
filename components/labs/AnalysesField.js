import difference from "lodash/difference";
import differenceBy from "lodash/differenceBy";
import groupBy from "lodash/groupBy";
import { memo, useState } from "react";

import { describeAnalysis, getAnalysisCodeKey } from "../../domain/labs";
import { SPECIALTIES } from "../../domain/specialties";
import { STARTER_ANALYSES } from "../../domain/starterAnalyses";
import { SPECIALTY_ICONS } from "../../styles/specialtyIcons";
import { waitForNextFrame } from "../../utils/waitForNextFrame";
import FieldError from "../form/FieldError";
import AppText from "../ui/AppText";
import SearchSheet from "../ui/SearchSheet";
import SectionHeader from "../ui/SectionHeader";
import AnalysisEditorSheet from "./AnalysisEditorSheet";
import AnalysisGroup from "./AnalysisGroup";

const EMPTY_ANALYSIS = {
  name: "",
  code: "",
  specialty: null,
  sampleTypes: [],
  defaultUnit: "",
  method: null,
};

function buildStarterOption(analysis) {
  return {
    value: analysis.code,
    label: analysis.name,
    description: describeAnalysis(analysis),
    icon: SPECIALTY_ICONS[analysis.specialty],
    tone: analysis.specialty,
  };
}

/** `onSelect` receives one of `starters`, and `onCreate` an analysis that has only a name. */
function StarterPickerSheet({ isVisible, starters, onSelect, onCreate, onClose }) {
  // The picker's modal must be unmounted before the editor's is presented.
  async function handleCreate(name) {
    await waitForNextFrame();
    onCreate({ ...EMPTY_ANALYSIS, name });
  }

  return (
    <SearchSheet
      isVisible={isVisible}
      title="Add analysis"
      noun="analyses"
      options={starters.map(buildStarterOption)}
      createTitle="Create your own"
      onSelect={(code) => onSelect(starters.find((starter) => starter.code === code))}
      onCreate={handleCreate}
      onClose={onClose}
    />
  );
}

function AnalysesField({ analyses, hint, error, onChange }) {
  const [expandedSpecialty, setExpandedSpecialty] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedAnalysis, setEditedAnalysis] = useState(null);
  const analysesBySpecialty = groupBy(analyses, "specialty");
  const unusedStarters = differenceBy(STARTER_ANALYSES, analyses, getAnalysisCodeKey);
  const isEditingExisting = analyses.includes(editedAnalysis);

  function saveAnalysis(savedAnalysis) {
    const nextAnalyses = isEditingExisting
      ? analyses.map((analysis) => (analysis === editedAnalysis ? savedAnalysis : analysis))
      : [...analyses, savedAnalysis];
    onChange(nextAnalyses);
    setExpandedSpecialty(savedAnalysis.specialty);
    setEditedAnalysis(null);
  }

  function removeAnalyses(removedAnalyses) {
    onChange(difference(analyses, removedAnalyses));
    setEditedAnalysis(null);
  }

  function handleAdd() {
    if (unusedStarters.length > 0) {
      setIsPickerOpen(true);
    } else {
      setEditedAnalysis(EMPTY_ANALYSIS);
    }
  }

  return (
    <>
      <SectionHeader title="Analyses" actionTitle="Add analysis" onAction={handleAdd} />
      <FieldError message={error} />
      {!error && (
        <AppText variant="detail" color="mutedText">
          {hint}
        </AppText>
      )}
      {SPECIALTIES.filter((specialty) => analysesBySpecialty[specialty]).map((specialty) => (
        <AnalysisGroup
          key={specialty}
          specialty={specialty}
          analyses={analysesBySpecialty[specialty]}
          isExpanded={specialty === expandedSpecialty}
          onToggle={() => setExpandedSpecialty(specialty === expandedSpecialty ? null : specialty)}
          onEdit={setEditedAnalysis}
          onRemove={removeAnalyses}
        />
      ))}
      <StarterPickerSheet
        isVisible={isPickerOpen}
        starters={unusedStarters}
        onSelect={saveAnalysis}
        onCreate={setEditedAnalysis}
        onClose={() => setIsPickerOpen(false)}
      />
      {editedAnalysis && (
        <AnalysisEditorSheet
          analysis={editedAnalysis}
          otherAnalyses={difference(analyses, [editedAnalysis])}
          onSave={saveAnalysis}
          onRemove={isEditingExisting ? () => removeAnalyses([editedAnalysis]) : null}
          onClose={() => setEditedAnalysis(null)}
        />
      )}
    </>
  );
}

// Memoized, so that typing in the lab's other fields does not render the list again.
export default memo(AnalysesField);
