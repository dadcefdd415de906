import { useNavigation } from "@react-navigation/native";

import { useMemberLicenses } from "../../hooks/useLicenses";
import { useToday } from "../../hooks/useNow";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import LoadingState from "../ui/LoadingState";
import SectionHeader from "../ui/SectionHeader";
import LicenseRow from "./LicenseRow";

export default function MemberLicenses({ title, memberId }) {
  const navigation = useNavigation();
  const today = useToday();
  const { licenses, isLoading } = useMemberLicenses(memberId);
  return (
    <>
      <SectionHeader
        title={title}
        actionTitle="Add license"
        onAction={() => navigation.navigate("LicenseEditor", { memberId })}
      />
      {isLoading ? (
        <LoadingState rowCount={1} />
      ) : (
        <ListCard>
          {licenses.map((license) => (
            <LicenseRow key={license.id} license={license} today={today} />
          ))}
          {licenses.length === 0 && (
            <ListRow
              icon="ribbon-outline"
              tone="neutral"
              title="No licenses yet"
              subtitle="Lead and asbestos inspections need one."
            />
          )}
        </ListCard>
      )}
    </>
  );
}
