import { useNavigation } from "@react-navigation/native";
import { CardList } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { hasPricedItems } from "../../db/priceItemLists";
import { useFormat, useSettings } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";

/** Links from Home to the price list until the first price is entered, since a trade's items come without prices. */
export function PriceReminder() {
  const { t } = useFormat();
  const navigation = useNavigation();
  const currency = useSettings((settings) => settings.currency);
  const { data: hasPrices = true } = useDatabaseQuery(hasPricedItems, currency);

  if (hasPrices) return null;
  return (
    <CardList isWarning>
      <Row
        leading={<IconTile icon="pricetag-outline" tone="warning" />}
        title={t("priceList.reminderTitle")}
        subtitle={t("priceList.reminderMessage")}
        hasChevron
        onPress={() => navigation.navigate("PriceList")}
      />
    </CardList>
  );
}
