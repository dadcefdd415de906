import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet } from "react-native";

/** Resolves to the chosen Date, or to null when the dialog is dismissed. */
function openAndroidDialog(mode, value) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

// Android has no combined dialog, so it asks for the date and then for the time.
async function pickWithDialogs(mode, value) {
  const date = await openAndroidDialog("date", value);
  return date && mode === "datetime" ? openAndroidDialog("time", date) : date;
}

function DialogPicker({ mode, value, onChange, onDismiss, onError }) {
  const showDialogs = useEffectEvent(async () => {
    try {
      const date = await pickWithDialogs(mode, value);
      if (date) {
        onChange(date);
      }
    } catch (error) {
      onError(error);
    }
    onDismiss();
  });

  useEffect(() => {
    showDialogs();
  }, []);

  return null;
}

/**
 * Open while mounted. `mode` is "date" or "datetime". A picked Date may have seconds. `onError`
 * receives the error of an Android dialog that fails to open.
 */
export default function DateTimePicker({ mode, value, onChange, onDismiss, onError, renderSheet }) {
  if (Platform.OS === "android") {
    return (
      <DialogPicker
        mode={mode}
        value={value}
        onChange={onChange}
        onDismiss={onDismiss}
        onError={onError}
      />
    );
  }
  return renderSheet(
    <NativePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      onValueChange={(event, date) => onChange(date)}
      style={styles.inlinePicker}
    />,
  );
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: "center" },
});
