import { useNavigation } from "@react-navigation/native";

import { useSession } from "../../context/SessionContext";
import { ROLE_LABELS } from "../../domain/accounts";
import { useLab } from "../../hooks/useLabs";
import { joinParts } from "../../utils/format";
import Avatar from "../account/Avatar";
import ListRow from "../ui/ListRow";

export default function MemberRow({ member }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { lab } = useLab(member.labId);
  return (
    <ListRow
      left={<Avatar member={member} />}
      title={member.displayName}
      subtitle={joinParts([lab?.name ?? ROLE_LABELS[member.role], member.id === user.uid && "You"])}
      onPress={() => navigation.navigate("MemberEditor", { memberId: member.id })}
    />
  );
}
