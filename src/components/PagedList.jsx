import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../state/appContext";
import { spacing } from "../theme/tokens";
import { CardCell } from "./Card";
import { EmptyState } from "./EmptyState";
import { useScrollStyles } from "./KeyboardLayout";
import { KeyboardSpacer } from "./KeyboardSpacer";
import { QueryState } from "./QueryState";

// FlashList anchors on the first visible row by default, which would hide rows that a search or a save adds above it.
const NO_ANCHORING = { disabled: true };

export function NoResults({ searchText, action }) {
  const { t } = useFormat();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t("common.noResults")}
      message={t("common.noResultsFor", { query: searchText.trim() })}
      action={action}
    />
  );
}

/**
 * Draws the rows of a `usePagedQuery` result, or any `{ rows }`, as cards, with its loading and error states.
 * Consecutive rows with the same `getGroupKey(row)` share a card, under `renderGroupHeader(row)`.
 */
export function PagedList({ query, renderRow, getGroupKey, renderGroupHeader, getRowKey, header, emptyState }) {
  const { rows } = query;
  const { style, contentContainerStyle } = useScrollStyles();

  function isGroupBoundary(row, adjacentRow) {
    return adjacentRow === undefined || getGroupKey?.(row) !== getGroupKey?.(adjacentRow);
  }

  function renderItem({ item, index }) {
    const isFirst = isGroupBoundary(item, rows[index - 1]);
    const isLast = isGroupBoundary(item, rows[index + 1]);
    return (
      <View style={isLast && styles.groupEnd}>
        {isFirst && renderGroupHeader?.(item)}
        <CardCell isFirst={isFirst} isLast={isLast}>
          {renderRow(item)}
        </CardCell>
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderItem}
      keyExtractor={getRowKey ?? ((row) => row.id)}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={KeyboardSpacer}
      ListEmptyComponent={
        <View style={styles.fill}>{query.isLoading || query.error ? <QueryState query={query} /> : emptyState}</View>
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={style}
      contentContainerStyle={[contentContainerStyle, rows.length === 0 && styles.fill]}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  // Centres the states of an empty list in the space that KeyboardSpacer leaves.
  fill: { flexGrow: 1 },
  groupEnd: { paddingBottom: spacing.sm },
});
