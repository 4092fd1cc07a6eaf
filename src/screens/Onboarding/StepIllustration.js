import { StyleSheet, View } from "react-native";
import IconTile from "~/components/IconTile";

export default function StepIllustration({ icon }) {
  return (
    <View style={styles.illustration}>
      <IconTile
        isRound
        name={icon}
        size={96}
        fill="headerTrack"
        color="onHeader"
      />
    </View>
  );
}

const styles = StyleSheet.create({ illustration: { marginBottom: 12 } });
