import { act, renderHook, waitFor } from "@testing-library/react-native";

import { ServicesContext } from "../../context/ServicesContext";
import { AppError } from "../../domain/errors";
import { useQuery } from "../../hooks/useQuery";

function loadForever() {
  return new Promise(() => {});
}

function renderQuery(initialLoadValue) {
  const services = { reportError: jest.fn() };
  const view = renderHook(({ loadValue }) => useQuery(loadValue), {
    initialProps: { loadValue: initialLoadValue },
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { ...view, services };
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

test("reports an unexpected error", async () => {
  const error = new TypeError("rows is undefined");
  const { result, services } = renderQuery(() => Promise.reject(error));

  await waitFor(() => expect(result.current.error).toBe(error));

  expect(services.reportError.mock.calls).toEqual([[error]]);
});

test("does not report an unreachable server", async () => {
  const error = new AppError("The request failed", { code: "unavailable" });
  const { result, services } = renderQuery(() => Promise.reject(error));

  await waitFor(() => expect(result.current.error).toBe(error));

  expect(services.reportError).not.toHaveBeenCalled();
});
