import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { useFormat } from "../../state/appContext";
import { useNewQuote } from "./useNewQuote";

export function NewQuoteBar() {
  const { t } = useFormat();
  const openNewQuote = useNewQuote();
  return (
    <BottomBar>
      <Button icon="add" label={t("quotes.new")} onPress={openNewQuote} />
    </BottomBar>
  );
}
