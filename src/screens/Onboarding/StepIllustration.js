import { StyleSheet, View } from "react-native";
import IconTile from "~/components/IconTile";
import Logo from "~/components/Logo";

/** `icon` on a disc, or the logo if there is no `icon`. */
export default function StepIllustration({ icon, isCompact }) {
  if (!icon) return <Logo size={isCompact ? 56 : 120} />;

  return (
    <View style={!isCompact && styles.spaced}>
      <IconTile
        isRound
        name={icon}
        size={isCompact ? 56 : 96}
        fill="headerTrack"
        color="onHeader"
      />
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { marginBottom: 12 } });
