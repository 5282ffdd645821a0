import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/fields/SearchField";
import { Header } from "../../components/Header";
import { NoResults, PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { hasArchivedCustomers, listCustomers } from "../../db/customers";
import { useFormat } from "../../state/appContext";
import { openRecord } from "../../state/recordRoutes";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { usePagedQuery } from "../../state/usePagedQuery";
import { spacing } from "../../theme/tokens";
import { CustomerRow } from "./CustomerRow";

export function CustomersScreen({ navigation }) {
  const { t } = useFormat();
  const [searchText, setSearchText] = useState("");
  const [selectedList, setSelectedList] = useState("current");
  const { data: hasArchived = false } = useDatabaseQuery(hasArchivedCustomers);
  const archived = hasArchived && selectedList === "archived";
  const query = usePagedQuery(listCustomers, { query: searchText.trim(), archived });
  const hasNoCustomers = !hasArchived && searchText === "" && query.filter?.query === "" && query.rows.length === 0;

  const listOptions = [
    { value: "current", label: t("customers.current") },
    { value: "archived", label: t("customers.archived") },
  ];
  const emptyState = query.filter?.query ? (
    <NoResults searchText={query.filter.query} />
  ) : (
    <EmptyState
      icon="people-outline"
      tone="info"
      title={hasArchived ? t("customers.allArchivedTitle") : t("customers.emptyTitle")}
      message={t("customers.emptyMessage")}
    />
  );
  const footer = (
    <BottomBar>
      <Button icon="add" label={t("customers.add")} onPress={() => navigation.navigate("CustomerEditor")} />
    </BottomBar>
  );

  return (
    <Screen header={<Header title={t("customers.title")} />} footer={footer} isScrollable={false}>
      {!hasNoCustomers && (
        <View style={styles.toolbar}>
          <SearchField label={t("customers.search")} onSearch={setSearchText} />
          {hasArchived && (
            <SegmentedControl
              label={t("customers.title")}
              options={listOptions}
              value={selectedList}
              onChange={setSelectedList}
            />
          )}
        </View>
      )}
      <PagedList
        query={query}
        emptyState={emptyState}
        renderRow={(customer) => (
          <CustomerRow
            customer={customer}
            hasChevron
            onPress={() => openRecord(navigation, "Customer", { customerId: customer.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
