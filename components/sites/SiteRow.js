import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { formatDistance, getDistanceMeters } from "../../domain/sites";
import Chip from "../ui/Chip";
import ListRow from "../ui/ListRow";

function SiteRow({ site, fix }) {
  const navigation = useNavigation();
  const distanceMeters = getDistanceMeters(site, fix);
  return (
    <ListRow
      icon="business-outline"
      title={site.name}
      subtitle={site.address}
      chip={distanceMeters !== null && <Chip label={formatDistance(distanceMeters)} />}
      onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
    />
  );
}

export default memo(SiteRow);
