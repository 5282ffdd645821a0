import { StyleSheet, View } from "react-native";
import { CardList } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { IconTile } from "../../../components/IconTile";
import { useShowMenu } from "../../../components/modals/MenuModal";
import { Row } from "../../../components/Row";
import { getColumnTitle, PRICE_FILE_FIELDS } from "../../../domain/priceSheet";
import { normalizeSearchText } from "../../../domain/searchText";
import { useFormat } from "../../../state/appContext";
import { spacing } from "../../../theme/tokens";

// A short file in a Windows code page holds too little text for reliable detection, so the user can name it.
const ENCODINGS = {
  turkish: "windows-1254",
  western: "windows-1252",
  central: "windows-1250",
  cyrillic: "windows-1251",
  unicode: "UTF-8",
};

/** The file, its sheet or encoding, and its columns, each with a way to change it. `priceImport` is usePriceImport. */
export function ImportSource({ priceImport, onChooseColumns }) {
  const { t, formatDecimal } = useFormat();
  const showMenu = useShowMenu();
  const { file, sheet, columns } = priceImport.source;
  const describeRowCount = ({ rows }) =>
    t("priceImport.rowCount", { count: rows.length, number: formatDecimal(rows.length) });

  function describeColumn(field) {
    const [fieldName, title] = [t(`priceFile.columns.${field}`), getColumnTitle(sheet, columns[field])];
    return normalizeSearchText(fieldName) === normalizeSearchText(title) ? fieldName : `${fieldName}: ${title}`;
  }

  function chooseSheet() {
    const items = file.sheets.map((option, index) => ({
      icon: "grid-outline",
      label: option.name,
      subtitle: describeRowCount(option),
      onPress: () => priceImport.changeSheet(index),
    }));
    showMenu({ title: t("priceImport.sheet"), items });
  }

  function chooseEncoding() {
    const items = Object.entries(ENCODINGS).map(([name, encoding]) => ({
      icon: "text-outline",
      label: t(`priceImport.encodings.${name}`),
      onPress: () => priceImport.changeEncoding(encoding),
    }));
    showMenu({ title: t("priceImport.encoding"), subtitle: t("priceImport.encodingHint"), items });
  }

  const isEncodingCertain = file.encoding === null || (!file.isEncodingChosen && /^(UTF|ASCII)/.test(file.encoding));
  return (
    <CardList>
      <Row
        title={file.name}
        subtitle={describeRowCount(sheet)}
        leading={<IconTile icon="document-text-outline" tone="success" />}
        hasChevron
        aria-label={t("priceImport.replaceFile", { name: file.name })}
        onPress={priceImport.chooseFile}
      />
      {file.sheets.length > 1 && (
        <Row title={t("priceImport.sheet")} subtitle={sheet.name} hasChevron onPress={chooseSheet} />
      )}
      <Row title={t("priceImport.columns")} hasChevron onPress={onChooseColumns}>
        <View style={styles.chips}>
          {PRICE_FILE_FIELDS.filter((field) => field in columns).map((field) => (
            <Chip key={field} label={describeColumn(field)} style={styles.chip} />
          ))}
        </View>
      </Row>
      {!isEncodingCertain && (
        <Row
          title={t("priceImport.encoding")}
          subtitle={t("priceImport.encodingHint")}
          hasChevron
          onPress={chooseEncoding}
        />
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
  chip: { maxWidth: "100%" },
});
