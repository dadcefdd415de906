import { deleteHomogeneousArea, saveHomogeneousArea } from "../database/homogeneousAreas";
import { useDatabase } from "./useDatabase";
import { useChildRows } from "./useRows";

export function useHomogeneousAreas(inspectionId) {
  const { rows, isLoading } = useChildRows("homogeneousAreas", inspectionId);
  return { areas: rows, isLoading };
}

export function useHomogeneousAreaActions() {
  const database = useDatabase();
  return {
    saveArea: (fields) => saveHomogeneousArea(database, fields),
    deleteArea: (area) => deleteHomogeneousArea(database, area),
  };
}
