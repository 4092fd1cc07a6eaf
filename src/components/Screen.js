import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { createThemedStyles } from "~/theme";
import Header from "./Header";

/** The frame of a screen: its Header, with a back button unless it is a tab, above `children`. */
export default function Screen({ children, testID, ...headerProps }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const isTab = navigation.getState().type === "tab";

  return (
    <View style={styles.screen} testID={testID}>
      <Header onBack={isTab ? undefined : navigation.goBack} {...headerProps} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
