import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { formatQuoteNumber } from "../domain/quoteNumber";
import { formatQuoteTotal } from "../i18n/quoteText";
import { useFormat } from "../state/appContext";
import { openRecord } from "../state/recordRoutes";
import { spacing } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { QuoteStatusChip } from "./QuoteStatusChip";
import { Row } from "./Row";
import { Text } from "./Text";

// A longer total is set smaller, which leaves the customer's name room on a narrow screen.
const MAX_FULL_SIZE_TOTAL_LENGTH = 13;

/** A quote's stored total and status, for the end of a row. */
export function QuoteFigures({ quote }) {
  const total = formatQuoteTotal(quote, useFormat());
  const amountVariant = total.length > MAX_FULL_SIZE_TOTAL_LENGTH ? "label" : "row";
  return (
    <>
      <Text variant={quote.totalAmount === null ? "secondary" : amountVariant} isFigure>
        {total}
      </Text>
      <QuoteStatusChip quote={quote} />
    </>
  );
}

/** The number is its own Text, so that it wraps as a whole instead of at a hyphen. */
function JobAndNumber({ quote }) {
  const { isNarrow } = useLayout();
  const jobName = quote.jobTitle || quote.jobReference;
  return (
    <View style={!isNarrow && styles.details}>
      {Boolean(jobName) && (
        <Text variant="secondary" numberOfLines={1} style={styles.job}>
          {isNarrow ? jobName : `${jobName} ·`}
        </Text>
      )}
      <Text variant="secondary">{formatQuoteNumber(quote)}</Text>
    </View>
  );
}

/** A row of listQuotes that opens its quote. `title` and `subtitle` replace the customer, job and number. */
export function QuoteRow({ quote, title = quote.customerName, subtitle }) {
  const navigation = useNavigation();
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={<QuoteFigures quote={quote} />}
      onPress={() => openRecord(navigation, "QuoteEditor", { quoteId: quote.id })}
    >
      {!subtitle && <JobAndNumber quote={quote} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
  job: { maxWidth: "100%" },
});
