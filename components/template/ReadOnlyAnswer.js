import { View } from "react-native";

import { formatAnswer } from "../../domain/forms/formatAnswer";
import AppText from "../ui/AppText";

/** A field's label and its answer as wrapping text, which a disabled input would clip. */
export default function ReadOnlyAnswer({ state }) {
  const text = formatAnswer(state);
  return (
    <View accessible>
      <AppText variant="detail" color="mutedText">
        {state.field.label}
      </AppText>
      {text === null ? (
        <AppText color="mutedText">Not answered</AppText>
      ) : (
        <AppText selectable weight="medium">
          {text}
        </AppText>
      )}
    </View>
  );
}
