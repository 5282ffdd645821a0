import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";

export function DatabaseErrorScreen({ error, onRetry }) {
  return (
    <Screen>
      <QueryState query={{ error, reload: onRetry }} />
    </Screen>
  );
}
