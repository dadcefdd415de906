import { useServices } from "../../context/ServicesContext";
import { formatCoordinates } from "../../utils/format";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

export default function SiteCard({ site }) {
  const { system } = useServices();
  const { name, address, lat, lng, notes } = site;
  return (
    <ListCard>
      <ListRow
        icon="business-outline"
        title={name}
        subtitle={address}
        chip={
          <Button
            title="Directions"
            variant="link"
            onPress={() => system.openDirections({ lat, lng, address })}
          />
        }
      >
        <AppText variant="caption" color="mutedText">
          {lat === null ? "No GPS pin" : formatCoordinates(site)}
        </AppText>
      </ListRow>
      {Boolean(notes) && (
        <ListRow icon="reader-outline" tone="neutral" title="Notes">
          <AppText variant="detail" color="mutedText" selectable>
            {notes}
          </AppText>
        </ListRow>
      )}
    </ListCard>
  );
}
