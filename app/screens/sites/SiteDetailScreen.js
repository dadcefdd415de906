import { useNavigation } from "@react-navigation/native";

import InspectionRow from "../../../components/inspections/InspectionRow";
import SiteCard from "../../../components/sites/SiteCard";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import DeleteButton from "../../../components/ui/DeleteButton";
import IconButton from "../../../components/ui/IconButton";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import { useSiteInspections } from "../../../hooks/useInspections";
import { useSite, useSiteActions } from "../../../hooks/useSites";
import { useSyncNow } from "../../../hooks/useSyncStatus";

function DeleteSiteButton({ site }) {
  const navigation = useNavigation();
  const { deleteSite } = useSiteActions();

  async function handleDelete() {
    await deleteSite(site.id);
    navigation.goBack();
  }

  return (
    <DeleteButton
      noun="site"
      message={`${site.name} and its notes will be removed for everyone in your organization.`}
      onDelete={handleDelete}
    />
  );
}

export default function SiteDetailScreen({ navigation, route }) {
  const { siteId } = route.params;
  const { site, isOwner, isLoading } = useSite(siteId);
  const history = useSiteInspections(siteId);
  const syncNow = useSyncNow();

  if (!site) {
    return <RecordFallbackScreen noun="site" isLoading={isLoading} />;
  }

  const header = (
    <>
      {!isOwner && (
        <Banner
          icon="lock-closed-outline"
          message={`Only ${site.ownerName}, who added this site, can edit it. You can inspect it.`}
        />
      )}
      <SiteCard site={site} />
    </>
  );

  const emptyState = (
    <NoRecordsState
      icon="clipboard-outline"
      title="No inspections yet"
      message="Every inspection of this site will be listed here."
    >
      {isOwner && <DeleteSiteButton site={site} />}
    </NoRecordsState>
  );

  return (
    <Screen
      title="Site"
      headerAction={
        isOwner && (
          <IconButton
            icon="create-outline"
            label="Edit site"
            onPress={() => navigation.navigate("SiteEditor", { siteId })}
          />
        )
      }
      isScrollable={false}
      footer={
        <Button
          title="New inspection"
          icon="add"
          onPress={() => navigation.navigate("InspectionSetup", { siteId })}
        />
      }
    >
      <CardList
        header={header}
        sections={[{ title: "Inspection history", rows: history.inspections }]}
        renderRow={(inspection) => <InspectionRow inspection={inspection} isSiteHistory />}
        empty={emptyState}
        isLoading={history.isLoading}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
