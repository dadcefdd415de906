import upperFirst from "lodash/upperFirst";

import LoadingState from "./LoadingState";
import MissingRecordState from "./MissingRecordState";
import Screen from "./Screen";

/** The whole screen for a record that is loading or absent. `noun` is singular: "order". */
export default function RecordFallbackScreen({ noun, isLoading }) {
  return (
    <Screen title={upperFirst(noun)}>
      {isLoading ? <LoadingState /> : <MissingRecordState noun={noun} />}
    </Screen>
  );
}
