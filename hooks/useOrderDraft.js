import { useMemo } from "react";

import { useServices } from "../context/ServicesContext";
import { useSession } from "../context/SessionContext";
import { createSignature, getOrderDraftKey, submitOrder } from "../database/orders";
import {
  buildDraftItems,
  buildDraftLines,
  canUsePositiveStop,
  EMPTY_ORDER_DRAFT,
  getAvailableLabs,
  getDraftWarnings,
  isSignatureCurrent,
  selectLab,
} from "../domain/orders/orderDraft";
import { groupSamples } from "../domain/samples/groupSamples";
import { useChildDrafts } from "./useChildDrafts";
import { useDatabase } from "./useDatabase";
import { useDraft } from "./useDraft";
import { useHomogeneousAreas } from "./useHomogeneousAreas";
import { useInspection } from "./useInspections";
import { useLabs } from "./useLabs";
import { useInspectionOrders } from "./useOrders";
import { useRecentRows } from "./useRows";
import { useSamples } from "./useSamples";

/** Without `chosenLabId`, the lab is the one that this member last ordered from. */
function useOrderLab(specialty, chosenLabId) {
  const { uid } = useDatabase();
  const { labs, isLoading: isLoadingLabs } = useLabs();
  const { rows: recentOrders, isLoading: isLoadingOrders } = useRecentRows("orders");
  const availableLabs = getAvailableLabs(labs, specialty);
  const ownOrders = recentOrders.filter((order) => order.inspectorId === uid);
  const lab = selectLab(availableLabs, [chosenLabId, ...ownOrders.map((order) => order.labId)]);
  return { lab, availableLabs, isLoading: isLoadingLabs || isLoadingOrders };
}

function useOrderSamples({ inspectionId, specialty, lab, draft }) {
  const { samples, isLoading: isLoadingSamples } = useSamples(inspectionId);
  const { areas, isLoading: isLoadingAreas } = useHomogeneousAreas(inspectionId);
  const { isSelectedBySampleId, analysisCodeBySampleId } = draft;
  const sampleGroups = useMemo(() => groupSamples(samples), [samples]);

  const derivedValues = useMemo(() => {
    const items = buildDraftItems({
      draft: { isSelectedBySampleId, analysisCodeBySampleId },
      samples: sampleGroups.ready,
      lab,
      specialty,
    });
    return {
      items,
      sampleLines: buildDraftLines(items, areas),
      warnings: getDraftWarnings({ specialty, items, sampleGroups, samples, areas }),
    };
  }, [isSelectedBySampleId, analysisCodeBySampleId, sampleGroups, lab, specialty, samples, areas]);

  return { ...derivedValues, sampleGroups, isLoading: isLoadingSamples || isLoadingAreas };
}

function useOrderSignature({ inspectionId, lab, sampleLines }) {
  const database = useDatabase();
  const { draft, isLoading, unreadableKey, saveDraft, clearDraft } = useDraft(
    `orderSignature/${inspectionId}`,
  );
  const { orders, isLoading: isLoadingOrders } = useInspectionOrders(inspectionId);
  // Termination just after a submit leaves the signature of an existing order in storage.
  const isUnused = Boolean(draft) && !orders.some((order) => order.id === draft.orderId);
  const isCurrent = useMemo(
    () => isUnused && isSignatureCurrent(draft, lab, sampleLines),
    [isUnused, draft, lab, sampleLines],
  );
  return {
    signature: isCurrent ? draft : null,
    isSignatureOutdated: isUnused && !isCurrent,
    saveSignature: (imageBase64) =>
      saveDraft(createSignature(database, { lab, sampleLines, imageBase64 })),
    clearSignature: clearDraft,
    isLoading: isLoading || isLoadingOrders,
    unreadableKey,
  };
}

/**
 * The order that is being prepared for an inspection, shared by its three screens and stored on the
 * device until it is submitted. `signature` is null unless it covers the current lab and lines.
 * `unsavedSamples` are the selected samples that have unsaved changes, which an order would omit.
 */
export function useOrderDraft(inspectionId) {
  const database = useDatabase();
  const { files } = useServices();
  const { member, organization } = useSession();
  const inspectionState = useInspection(inspectionId);
  const { inspection, site } = inspectionState;
  const specialty = inspection?.specialty;
  const storedDraft = useDraft(getOrderDraftKey(inspectionId));
  const draft = storedDraft.draft ?? EMPTY_ORDER_DRAFT;
  const labState = useOrderLab(specialty, draft.labId);
  const { lab } = labState;
  const sampleState = useOrderSamples({ inspectionId, specialty, lab, draft });
  const { sampleLines } = sampleState;
  const signatureState = useOrderSignature({ inspectionId, lab, sampleLines });
  const sampleDrafts = useChildDrafts("samples", inspectionId);
  const unsavedSamples = sampleState.items
    .filter((item) => item.isSelected && item.sample.id in sampleDrafts.drafts)
    .map((item) => item.sample);
  const draftStates = [sampleDrafts, storedDraft, signatureState];
  const states = [inspectionState, labState, sampleState, ...draftStates];

  // The first edit stores the preselected lab, since the chosen analysis codes belong to it.
  function saveDraft(nextDraft) {
    return storedDraft.saveDraft({ ...nextDraft, labId: nextDraft.labId ?? lab?.id ?? null });
  }

  /** Resolves to the ID of the queued order. */
  async function submitDraft() {
    const { signature, clearSignature } = signatureState;
    await submitOrder(database, files, {
      signature,
      organization,
      inspection,
      site,
      lab,
      member,
      turnaround: draft.turnaround,
      isPositiveStop: draft.isPositiveStop && canUsePositiveStop(sampleLines),
      notes: draft.notes,
    });
    await Promise.all([storedDraft.clearDraft(), clearSignature()]);
    return signature.orderId;
  }

  return {
    ...inspectionState,
    ...labState,
    ...sampleState,
    ...signatureState,
    draft,
    saveDraft,
    submitDraft,
    unsavedSamples,
    isLoading: states.some((state) => state.isLoading),
    unreadableKey: draftStates.map((state) => state.unreadableKey).find(Boolean) ?? null,
    isSampleDraftUnreadable: sampleDrafts.unreadableKey !== null,
  };
}
