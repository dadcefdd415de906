import { useNavigation } from "@react-navigation/native";

import { ROLE_LABELS } from "../../domain/accounts";
import { useLabs } from "../../hooks/useLabs";
import { buildOptions } from "../../utils/format";
import ChoiceField from "../form/ChoiceField";
import SearchField from "../form/SearchField";
import EmptyState from "../ui/EmptyState";

const ROLE_OPTIONS = buildOptions(ROLE_LABELS);

const ROLE_DESCRIPTIONS = {
  inspector: "Inspects, orders from labs and sees all of the organization's records.",
  lab: "Sees only the orders submitted to their lab, and posts results. No site notes or photos.",
  admin: "Does all that an inspector does, and manages members, labs and templates.",
};

/** Edits the `role` and `labId` values of `form`. */
export default function RoleFields({ form }) {
  const navigation = useNavigation();
  const { labs, archivedLabs } = useLabs();
  const { role, labId } = form.values;
  const selectableLabs = [...labs, ...archivedLabs.filter((lab) => lab.id === labId)];

  function handleRoleChange(nextRole) {
    const defaultLabId = labs.length === 1 ? labs[0].id : null;
    form.setValues({ role: nextRole, labId: nextRole === "lab" ? (labId ?? defaultLabId) : null });
  }

  // The previous choice is cleared, so that it cannot be submitted in place of the new lab.
  function handleAddLab() {
    form.setValue("labId", null);
    navigation.navigate("LabEditor", {});
  }

  return (
    <>
      <ChoiceField
        label="Role"
        hint={ROLE_DESCRIPTIONS[role]}
        options={ROLE_OPTIONS}
        {...form.getField("role")}
        onChange={handleRoleChange}
      />
      {role === "lab" && (
        <SearchField
          label="Lab"
          noun="labs"
          options={selectableLabs.map((lab) => ({
            value: lab.id,
            label: lab.name,
            icon: "flask-outline",
          }))}
          empty={
            <EmptyState
              icon="flask-outline"
              title="No labs yet"
              message="Add the lab before you add its staff."
            />
          }
          createTitle="Add a lab"
          onCreate={handleAddLab}
          {...form.getField("labId")}
        />
      )}
    </>
  );
}
