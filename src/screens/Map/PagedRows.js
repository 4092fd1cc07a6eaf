import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "~/components/Button";
import Divider from "~/components/Divider";
import { SCREEN_PADDING } from "~/theme";

const PAGE_SIZE = 20;

/** Renders the first `initialCount` of `values`, which each have an `id`, and a button for more. */
export default function PagedRows({
  values,
  initialCount = PAGE_SIZE,
  renderRow,
}) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialCount);

  return (
    <>
      {values.slice(0, rowCount).map((value, index) => (
        <Fragment key={value.id}>
          {index > 0 && <Divider />}
          {renderRow(value)}
        </Fragment>
      ))}
      {values.length > rowCount && (
        <Button
          mode="tonal"
          label={t("map.list.showMore")}
          style={styles.button}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SCREEN_PADDING, marginVertical: 4 },
});
