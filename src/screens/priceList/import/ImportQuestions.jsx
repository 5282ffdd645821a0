import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/Banner";
import { CardList } from "../../../components/Card";
import { SelectField } from "../../../components/fields/SelectField";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { padAmbiguousDecimal } from "../../../domain/priceSheet";
import { getUnitOptions } from "../../../i18n/unitOptions";
import { useFormat } from "../../../state/appContext";
import { spacing } from "../../../theme/tokens";

// A wrong unit column raises a question for every row.
const MAX_OPEN_QUESTIONS = 10;

function describeQuestion({ type, field, text, readings }, currency, format) {
  const { t } = format;
  const skipOption = { value: "skip", label: t("priceImport.answers.skip") };
  if (type === "unit") {
    return {
      title: text ? t("priceImport.questions.unit", { text }) : t("priceImport.questions.missingUnit"),
      options: [{ value: "", label: t("common.choose") }, ...getUnitOptions(format), skipOption],
    };
  }
  if (type === "separator") {
    const formatReading = (value) => padAmbiguousDecimal(format.formatInput(value));
    return {
      title: t("priceImport.questions.separator", { text, column: t(`priceFile.columns.${field}`) }),
      options: Object.entries(readings).map(([value, reading]) => ({ value, label: formatReading(reading) })),
    };
  }
  return {
    title: t("priceImport.questions.currency", { text, currency }),
    options: [
      { value: "omitPrices", label: t("priceImport.answers.omitPrices") },
      { value: "keepNumbers", label: t("priceImport.answers.keepNumbers", { currency }) },
      skipOption,
    ],
  };
}

function QuestionCard({ question, answer = "", currency, onAnswer }) {
  const format = useFormat();
  const { title, options } = describeQuestion(question, currency, format);
  const { rowCount } = question;
  return (
    <CardList isWarning={answer === ""}>
      <Row
        title={title}
        subtitle={format.t("priceImport.rowCount", { count: rowCount, number: format.formatDecimal(rowCount) })}
      />
      {question.type === "unit" ? (
        <View style={styles.field}>
          <SelectField label={format.t("priceImport.importAs")} options={options} value={answer} onChange={onAnswer} />
        </View>
      ) : (
        options.map(({ value, label }) => (
          <Row
            key={value}
            role="radio"
            aria-checked={value === answer}
            title={label}
            leading={<Icon name={value === answer ? "radio-button-on" : "radio-button-off"} size={22} color="accent" />}
            onPress={() => onAnswer(value)}
          />
        ))
      )}
    </CardList>
  );
}

export function ImportQuestions({ questions, answers, currency, onAnswer }) {
  const { t } = useFormat();
  const lastOpenQuestion = questions.filter(({ id }) => !answers[id])[MAX_OPEN_QUESTIONS - 1];
  const shownCount = lastOpenQuestion ? questions.indexOf(lastOpenQuestion) + 1 : questions.length;
  return (
    <Section title={t("priceImport.questionsTitle")}>
      {questions.slice(0, shownCount).map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={answers[question.id]}
          currency={currency}
          onAnswer={(answer) => onAnswer(question.id, answer)}
        />
      ))}
      {shownCount < questions.length && <Banner tone="warning" message={t("priceImport.moreQuestions")} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
