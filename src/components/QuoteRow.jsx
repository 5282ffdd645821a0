import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { formatQuoteNumber } from "../domain/quoteNumber";
import { formatQuoteTotal } from "../i18n/quoteText";
import { useFormat } from "../state/appContext";
import { openRecord } from "../state/recordRoutes";
import { spacing } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { AmountText } from "./AmountText";
import { QuoteStatusChip } from "./QuoteStatusChip";
import { Row } from "./Row";
import { Text } from "./Text";

// A longer total moves below the title, which would otherwise get too little width.
const MAX_INLINE_TOTAL_LENGTH = 13;
const SEPARATOR = "·";

/** A quote's stored total and status, for the end of a row. */
export function QuoteFigures({ quote }) {
  const total = formatQuoteTotal(quote, useFormat());
  return (
    <>
      <AmountText amount={total} variant={quote.totalAmount === null ? "secondary" : "row"} />
      <QuoteStatusChip quote={quote} />
    </>
  );
}

/** The number is its own Text, so that only the job is ever shortened. */
function JobAndNumber({ quote }) {
  const { isNarrow } = useLayout();
  const jobName = quote.jobTitle || quote.jobReference;
  return (
    <View style={!isNarrow && styles.details}>
      {Boolean(jobName) && (
        <Text variant="secondary" numberOfLines={1} style={styles.job}>
          {jobName}
        </Text>
      )}
      {Boolean(jobName) && !isNarrow && (
        <Text variant="secondary" aria-hidden>
          {SEPARATOR}
        </Text>
      )}
      <Text variant="secondary" style={styles.number}>
        {formatQuoteNumber(quote)}
      </Text>
    </View>
  );
}

/** A row of listQuotes that opens its quote. `title` and `subtitle` replace the customer, job and number. */
export function QuoteRow({ quote, title = quote.customerName, subtitle }) {
  const navigation = useNavigation();
  const hasLongTotal = formatQuoteTotal(quote, useFormat()).length > MAX_INLINE_TOTAL_LENGTH;
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={<QuoteFigures quote={quote} />}
      shouldStack={hasLongTotal}
      onPress={() => openRecord(navigation, "QuoteEditor", { quoteId: quote.id })}
    >
      {!subtitle && <JobAndNumber quote={quote} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", columnGap: spacing.xs },
  number: { flexShrink: 0 },
  job: { flexShrink: 1 },
});
