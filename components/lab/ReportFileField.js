import { useState } from "react";

import { MAX_REPORT_FILE_BYTES } from "../../domain/limits";
import { useReportFile } from "../../hooks/useResultFiles";
import { formatByteCount } from "../../utils/format";
import FieldFrame from "../form/FieldFrame";
import PickerButton from "../form/PickerButton";

const EMPTY_HINT = `PDF, up to ${formatByteCount(MAX_REPORT_FILE_BYTES)}`;

export default function ReportFileField({ value, onChange }) {
  const { pickReportFile, removeReportFile } = useReportFile();
  const [error, setError] = useState(null);

  async function replaceFile(reportFile) {
    setError(null);
    onChange(reportFile);
    await removeReportFile(value);
  }

  async function handlePick() {
    const selection = await pickReportFile();
    if (selection?.error) {
      setError(selection.error);
    } else if (selection) {
      await replaceFile(selection.reportFile);
    }
  }

  return (
    <FieldFrame
      label="Lab report"
      hint={value ? `PDF, ${formatByteCount(value.byteCount)}` : EMPTY_HINT}
      error={error}
    >
      <PickerButton
        label="Lab report"
        text={value?.fileName}
        placeholder="Attach a PDF"
        icon="attach"
        hasError={Boolean(error)}
        onPress={handlePick}
        onClear={() => replaceFile(null)}
      />
    </FieldFrame>
  );
}
