import { useGuardedAction } from "./useGuardedAction";

/** Returns the props that make the return key of a text field submit `form`. */
export function useSubmitKey(form) {
  const { runAction } = useGuardedAction(form.submit);
  return { enterKeyHint: "go", onSubmitEditing: () => runAction() };
}
