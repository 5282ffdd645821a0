import { useNavigation } from "@react-navigation/native";
import { formatQuoteNumber } from "../domain/quoteNumber";
import { formatQuoteTotal } from "../i18n/quoteText";
import { useFormat } from "../state/appContext";
import { QuoteStatusChip } from "./QuoteStatusChip";
import { Row } from "./Row";
import { Text } from "./Text";

/** A quote's stored total and status, for the end of a row. */
export function QuoteFigures({ quote }) {
  const format = useFormat();
  return (
    <>
      <Text variant={quote.totalAmount === null ? "secondary" : "row"} isFigure>
        {formatQuoteTotal(quote, format)}
      </Text>
      <QuoteStatusChip quote={quote} />
    </>
  );
}

/** A row of listQuotes that opens its quote. `title` and `subtitle` replace the customer, job and number. */
export function QuoteRow({ quote, title = quote.customerName, subtitle }) {
  const navigation = useNavigation();
  const details = [quote.jobTitle || quote.jobReference, formatQuoteNumber(quote)].filter(Boolean);
  return (
    <Row
      title={title}
      subtitle={subtitle ?? details.join(" · ")}
      trailing={<QuoteFigures quote={quote} />}
      onPress={() => navigation.navigate("QuoteEditor", { quoteId: quote.id })}
    />
  );
}
