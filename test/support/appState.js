import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { waitUntilIdle } from "./user";

/** Tells every AppState listener that the app is active again. React Native's Jest preset mocks addEventListener. */
export async function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => activeCalls.forEach(([type, listener]) => type === "change" && listener("active")));
  await waitUntilIdle();
}
