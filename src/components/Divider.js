import { View } from "react-native";
import { createThemedStyles } from "~/theme";

export default function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: {
    height: 1,
    marginHorizontal: 16,
    backgroundColor: colors.outlineVariant,
  },
}));
