import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGET } from "../../styles/theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import CaptionSheet from "./CaptionSheet";

/** The caption in the viewer. The photo's owner presses it to edit it. */
export default function PhotoCaption({ photo, isOwner }) {
  const [isEditing, setIsEditing] = useState(false);
  const captionText = (
    <AppText color="onMedia" numberOfLines={6} style={styles.text}>
      {photo.caption ?? (isOwner ? "Add a caption" : "No caption")}
    </AppText>
  );

  if (!isOwner) {
    return <View style={styles.row}>{captionText}</View>;
  }
  return (
    <>
      <Touchable
        aria-label={photo.caption ? `Edit caption: ${photo.caption}` : "Add a caption"}
        onPress={() => setIsEditing(true)}
        style={styles.row}
      >
        {captionText}
        <Icon name="create-outline" color="brandAccent" />
      </Touchable>
      {isEditing && <CaptionSheet photo={photo} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
