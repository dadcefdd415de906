import { useNavigation } from "@react-navigation/native";

import EmptyState from "./EmptyState";

/** Shown when a route's ID matches no row. `noun` is singular and lower case: "order". */
export default function MissingRecordState({ noun }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="neutral"
      title={`This ${noun} isn't here`}
      message="It was deleted, or it hasn't downloaded to this phone yet."
      actionTitle="Go back"
      actionVariant="secondary"
      onAction={navigation.goBack}
    />
  );
}
