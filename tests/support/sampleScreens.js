import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { sortBySampleCode } from "../../domain/samples/codes";
import { seedInspection } from "./formScreens";
import { pressButton } from "./interactions";
import { createTestOrganization, findRows, writeRows } from "./organization";
import { renderApp } from "./renderApp";

/**
 * Stores an inspection with `samples` and `areas` in a new organization, and opens its Samples tab
 * as its owner or, with `isColleague`, as another member. Other options are inspection fields.
 */
export async function openSamplesTab({
  samples = [],
  areas = [],
  isColleague = false,
  ...inspectionFields
} = {}) {
  const { orgId, inspector, admin } = await createTestOrganization({ hasLab: false });
  const { id: inspectionId } = await seedInspection(inspector, inspectionFields);
  const parentFields = { orgId, ownerId: inspector.uid, inspectionId };
  // Document IDs are global, so the factories' IDs are replaced.
  const areaRows = areas.map((area) => ({ ...area, ...parentFields, id: randomUUID() }));
  const sampleRows = samples.map((sample) => {
    const areaIndex = areas.findIndex((area) => area.id === sample.homogeneousAreaId);
    return {
      ...sample,
      ...parentFields,
      id: randomUUID(),
      homogeneousAreaId: areaRows[areaIndex]?.id ?? null,
    };
  });
  await Promise.all([writeRows("samples", sampleRows), writeRows("homogeneousAreas", areaRows)]);

  const tabRoute = { route: "Inspection", params: { inspectionId, screen: "SamplesTab" } };
  const { device } = await renderApp({ user: isColleague ? admin : inspector, ...tabRoute });
  return { device, inspectionId, tabRoute, sampleRows };
}

export async function openNewSample(options) {
  const context = await openSamplesTab(options);
  await pressButton("Add sample");
  await screen.findByLabelText("Sample ID");
  return context;
}

/** Waits until the server's samples of the inspection, in code order, match `expectedSamples`. */
export function waitForServerSamples(inspectionId, expectedSamples) {
  return waitFor(async () => {
    const rows = await findRows("samples", { inspectionId, deleted: false });
    expect(sortBySampleCode(rows)).toMatchObject(expectedSamples);
  });
}
