import { StyleSheet, View } from "react-native";
import ListRow from "~/components/ListRow";
import SegmentedControl from "~/components/SegmentedControl";

/** A ListRow with a SegmentedControl under it, which takes the remaining props. */
export default function SegmentedRow({ icon, title, description, ...props }) {
  return (
    <View>
      <ListRow icon={icon} title={title} description={description} />
      <SegmentedControl label={title} style={styles.control} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: 16, marginBottom: 14 },
});
