import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo, useState } from "react";

import RecordFallbackScreen from "../../components/ui/RecordFallbackScreen";
import UnreadableDraftScreen from "../../components/ui/UnreadableDraftScreen";
import { ResultDraftContext, useResultDraft } from "../../context/ResultDraftContext";
import { useResultDraftState, useUnpostedDraft } from "../../hooks/useResultDraftState";
import { useResults } from "../../hooks/useResults";
import { useOrder } from "../../hooks/useOrders";
import ResultImportScreen from "../screens/lab/ResultImportScreen";
import ResultListScreen from "../screens/lab/ResultListScreen";
import ResultReviewScreen from "../screens/lab/ResultReviewScreen";
import SampleResultScreen from "../screens/lab/SampleResultScreen";

const Stack = createNativeStackNavigator();

function DraftProvider({ order, currentResults, unpostedDraft, children }) {
  return (
    <ResultDraftContext value={useResultDraftState({ order, currentResults, unpostedDraft })}>
      {children}
    </ResultDraftContext>
  );
}

// Keeps a covered screen from re-rendering on each keystroke in the screen above it.
function FocusedDraftProvider({ children }) {
  const draftState = useResultDraft();
  const isFocused = useIsFocused();
  const [lastFocusedState, setLastFocusedState] = useState(draftState);
  if (isFocused && lastFocusedState !== draftState) {
    setLastFocusedState(draftState);
  }
  return <ResultDraftContext value={lastFocusedState}>{children}</ResultDraftContext>;
}

// Memoized, because its parents re-render on each change of the draft.
const ResultStack = memo(function ResultStack({ orderId }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="ResultList"
        component={ResultListScreen}
        layout={({ children }) => <FocusedDraftProvider>{children}</FocusedDraftProvider>}
      />
      <Stack.Screen
        name="SampleResult"
        component={SampleResultScreen}
        initialParams={{ orderId }}
      />
      <Stack.Screen name="ResultImport" component={ResultImportScreen} />
      <Stack.Screen name="ResultReview" component={ResultReviewScreen} />
    </Stack.Navigator>
  );
});

function DraftLoader({ order }) {
  const { draft, isLoading: isLoadingDraft, unreadableKey } = useUnpostedDraft(order);
  const { results, isLoading, isComplete } = useResults(order);
  // Latched, so that a report arriving during entry does not unmount the screens.
  const [isReady, setIsReady] = useState(false);
  if (unreadableKey) {
    return <UnreadableDraftScreen title="Results" draftKey={unreadableKey} />;
  }
  // A new amendment starts from the current results, so it needs all of them.
  if (!isReady && !isLoadingDraft && (draft !== null || isComplete)) {
    setIsReady(true);
  }
  if (!isReady) {
    return <RecordFallbackScreen noun="report" isLoading={isLoadingDraft || isLoading} />;
  }
  return (
    <DraftProvider order={order} currentResults={results} unpostedDraft={draft}>
      <ResultStack orderId={order.id} />
    </DraftProvider>
  );
}

/** The screens that edit, import, review and post one order's draft of results. */
export default function ResultEntryNavigator({ route }) {
  const { order, isLoading } = useOrder(route.params.orderId);
  return order ? (
    <DraftLoader key={order.id} order={order} />
  ) : (
    <RecordFallbackScreen noun="order" isLoading={isLoading} />
  );
}
