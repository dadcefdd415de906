import { act, renderHook, waitFor } from "@testing-library/react-native";

import { FeedbackContext } from "../../context/FeedbackContext";
import { SessionContext } from "../../context/SessionContext";
import { useDraft } from "../../hooks/useDraft";
import { openOfflineStore } from "../support/sync/offlineStore";

const STORED_DRAFT = { locationDesc: "Main entrance" };

async function renderUnreadableDraft() {
  const previousStore = await openOfflineStore();
  await previousStore.database.writeDraft("sample", STORED_DRAFT);
  const { database, storage } = await previousStore.reopenStore();
  jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("Injected read failure"));
  const feedback = { showError: jest.fn() };

  const { result } = renderHook(() => useDraft("sample"), {
    wrapper: ({ children }) => (
      <SessionContext value={{ account: { database } }}>
        <FeedbackContext value={feedback}>{children}</FeedbackContext>
      </SessionContext>
    ),
  });
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  return { database, result };
}

test("saveDraft does not overwrite a draft whose read failed", async () => {
  const { database, result } = await renderUnreadableDraft();

  await act(() => result.current.saveDraft({ locationDesc: "G" }));

  expect(await act(() => database.readDraft("sample"))).toEqual(STORED_DRAFT);
});

test("clearDraft does not remove a draft whose read failed", async () => {
  const { database, result } = await renderUnreadableDraft();

  await act(() => result.current.clearDraft());

  expect(await act(() => database.readDraft("sample"))).toEqual(STORED_DRAFT);
});
