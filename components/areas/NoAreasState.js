import EmptyState from "../ui/EmptyState";

export default function NoAreasState() {
  return (
    <EmptyState
      icon="layers-outline"
      tone="asbestos"
      title="No areas yet"
      message="A homogeneous area is one material of uniform color and texture. Each shows how many samples it needs."
    />
  );
}
