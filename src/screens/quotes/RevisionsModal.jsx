import { Button } from "../../components/Button";
import { CardList } from "../../components/Card";
import { Sheet } from "../../components/modals/Sheet";
import { QuoteFigures } from "../../components/QuoteRow";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { useFormat } from "../../state/appContext";

function RevisionRow({ revision, isOpen, onPress }) {
  const { t, formatDate } = useFormat();
  const date = formatDate(revision.sentAt ?? revision.createdAt);
  return (
    <Row
      title={t("revisions.name", { revision: revision.revision })}
      subtitle={revision.sentAt ? t("revisions.sentOn", { date }) : t("revisions.startedOn", { date })}
      trailing={<QuoteFigures quote={revision} />}
      onPress={onPress}
    >
      {isOpen && (
        <Text variant="secondary" color="accent">
          {t("revisions.open")}
        </Text>
      )}
    </Row>
  );
}

/** Lists `revisions`, newest first. Closes with `{ quoteId }` or `{ shouldCompare: true }`. */
export function RevisionsModal({ revisions, openQuoteId, onClose }) {
  const { t } = useFormat();
  const compareButton = revisions.length > 1 && (
    <Button
      variant="secondary"
      icon="git-compare-outline"
      label={t("revisions.compare")}
      onPress={() => onClose({ shouldCompare: true })}
    />
  );
  return (
    <Sheet title={t("revisions.title")} subtitle={revisions[0].number} footer={compareButton} onClose={onClose}>
      <CardList>
        {[...revisions].reverse().map((revision) => (
          <RevisionRow
            key={revision.id}
            revision={revision}
            isOpen={revision.id === openQuoteId}
            onPress={() => onClose({ quoteId: revision.id })}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
