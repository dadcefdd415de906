import AdminOnlyScreen from "../../../components/admin/AdminOnlyScreen";
import LabRow from "../../../components/labs/LabRow";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import NoRecordsState from "../../../components/ui/NoRecordsState";
import { useLabs } from "../../../hooks/useLabs";
import { useSyncNow } from "../../../hooks/useSyncStatus";

export default function LabsScreen({ navigation }) {
  const syncNow = useSyncNow();
  const { labs, archivedLabs, isLoading } = useLabs();
  const sections = [
    { title: "Taking orders", rows: labs },
    { title: "Archived", rows: archivedLabs },
  ];

  return (
    <AdminOnlyScreen
      title="Labs"
      isScrollable={false}
      footer={
        <Button title="Add a lab" icon="add" onPress={() => navigation.navigate("LabEditor", {})} />
      }
    >
      <CardList
        sections={sections}
        isLoading={isLoading}
        onRefresh={syncNow}
        renderRow={(lab) => <LabRow lab={lab} />}
        empty={
          <NoRecordsState
            icon="flask-outline"
            title="No labs yet"
            message="Add the labs you send samples to, so inspectors can order from them."
          />
        }
      />
    </AdminOnlyScreen>
  );
}
