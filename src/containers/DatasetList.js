import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import CardBoundary from "~/components/CardBoundary";
import CardList from "~/components/CardList";
import ListNote from "~/components/ListNote";
import SectionTitle from "~/components/SectionTitle";
import { useNow } from "~/hooks/useNow";
import { useUpdatedAt } from "~/hooks/useUpdatedAt";
import { formatTime } from "~/i18n/format";
import { CARD_GAP } from "~/theme";
import ConnectionBar from "./ConnectionBar";
import DatasetPlaceholder from "./DatasetPlaceholder";
import PullToRefresh from "./PullToRefresh";

const getRowKey = (row) => row.heading ?? row.item.incidentId;
const getRowType = (row) => (row.heading ? "heading" : "item");

/**
 * A virtualised list over the datasets `names`, with pull to refresh, the connection bar, the
 * "last updated" stamp and every state. Each of `rows` is `{ heading }`, or `{ item }` (and any
 * other fields) for `renderRow(row)`. Change its `key` to scroll back to the top.
 */
export default function DatasetList({
  names,
  rows,
  renderRow,
  header,
  footer,
  emptyState,
  isWarningList,
}) {
  const { t } = useTranslation();
  const now = useNow();
  const updatedAt = useUpdatedAt(names);

  function renderItem({ item: row }) {
    return (
      <View style={styles.row}>
        {row.heading ? (
          <SectionTitle>{row.heading}</SectionTitle>
        ) : (
          <CardBoundary>{renderRow(row)}</CardBoundary>
        )}
      </View>
    );
  }

  return (
    <CardList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderItem}
      refreshControl={<PullToRefresh names={names} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {rows.length > 0 && <ConnectionBar names={names} />}
          {updatedAt !== null && (
            <ListNote>
              {t("common.updated", { time: formatTime(updatedAt, now, t) })}
            </ListNote>
          )}
          {header}
        </View>
      }
      ListEmptyComponent={
        <DatasetPlaceholder names={names} isWarningList={isWarningList}>
          {emptyState}
        </DatasetPlaceholder>
      }
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingVertical: 8 },
  row: { paddingBottom: CARD_GAP },
});
