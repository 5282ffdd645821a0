import { BottomBar } from "../../../components/BottomBar";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Header } from "../../../components/Header";
import { IconTile } from "../../../components/IconTile";
import { PagedList } from "../../../components/PagedList";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { listKits } from "../../../db/kits";
import { getItemPrice } from "../../../domain/priceItem";
import { useFormat, useSettings } from "../../../state/appContext";
import { useDatabaseQuery } from "../../../state/useDatabaseQuery";

function KitRow({ kit, onPress }) {
  const { t } = useFormat();
  const currency = useSettings((settings) => settings.currency);
  const unpricedCount = kit.items.filter(({ priceItem }) => getItemPrice(priceItem, currency) === null).length;
  return (
    <Row
      title={kit.name}
      subtitle={kit.items.map(({ priceItem }) => priceItem.name).join(" · ")}
      leading={<IconTile icon="layers-outline" tone="purple" />}
      hasChevron
      onPress={onPress}
    >
      {unpricedCount > 0 && (
        <Text variant="secondary" color="warning">
          {t("kits.unpricedCount", { count: unpricedCount })}
        </Text>
      )}
    </Row>
  );
}

export function KitsScreen({ navigation }) {
  const { t } = useFormat();
  const { data: kits = [], ...query } = useDatabaseQuery(listKits);
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("kits.title")} />}
      footer={
        <BottomBar>
          <Button label={t("kits.newTitle")} icon="add" onPress={() => navigation.navigate("KitEditor")} />
        </BottomBar>
      }
    >
      <PagedList
        query={{ ...query, rows: kits }}
        header={kits.length > 0 && <Text color="textSecondary">{t("kits.explanation")}</Text>}
        renderRow={(kit) => <KitRow kit={kit} onPress={() => navigation.navigate("KitEditor", { kitId: kit.id })} />}
        emptyState={
          <EmptyState
            icon="layers-outline"
            tone="purple"
            title={t("kits.emptyTitle")}
            message={t("kits.explanation")}
          />
        }
      />
    </Screen>
  );
}
