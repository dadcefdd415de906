import { waitForNextFrame } from "../../utils/waitForNextFrame";
import ListCard from "./ListCard";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/** Each of `actions` is `{ title, subtitle, icon, isDestructive, onPress }`; falsy ones are skipped. */
export default function ActionSheet({ isVisible, title, actions, onClose }) {
  async function handleSelect(action) {
    onClose();
    await waitForNextFrame();
    await action.onPress();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <ListCard>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.title}
            icon={action.icon}
            tone={action.isDestructive ? "danger" : "info"}
            title={action.title}
            titleColor={action.isDestructive ? "danger" : "text"}
            subtitle={action.subtitle}
            right={null}
            onPress={() => handleSelect(action)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
