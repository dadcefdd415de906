import { act, renderHook, waitFor } from "@testing-library/react-native";

import { useQuery } from "../../hooks/useQuery";

function loadForever() {
  return new Promise(() => {});
}

function renderQuery(initialLoadValue) {
  return renderHook(({ loadValue }) => useQuery(loadValue), {
    initialProps: { loadValue: initialLoadValue },
  });
}

test("marks the value of a previous loadValue as stale", async () => {
  const { result, rerender } = renderQuery(async () => "first");
  await waitFor(() => expect(result.current).toMatchObject({ value: "first", isStale: false }));

  rerender({ loadValue: loadForever });

  expect(result.current).toMatchObject({ value: "first", isStale: true });
});

test("ignores an earlier call that settles after a later one", async () => {
  let resolveFirstCall;
  const { result, rerender } = renderQuery(
    () =>
      new Promise((resolve) => {
        resolveFirstCall = resolve;
      }),
  );
  rerender({ loadValue: async () => "second" });
  await waitFor(() => expect(result.current.value).toBe("second"));

  await act(async () => resolveFirstCall("first"));

  expect(result.current.value).toBe("second");
});

test("resetQuery clears the error while the next call is pending", async () => {
  const error = new Error("The request failed");
  const loadValue = jest.fn(loadForever).mockRejectedValueOnce(error);
  const { result } = renderQuery(loadValue);
  await waitFor(() => expect(result.current.error).toBe(error));

  act(() => {
    result.current.resetQuery();
  });

  expect(loadValue).toHaveBeenCalledTimes(2);
  expect(result.current.error).toBeNull();
});
