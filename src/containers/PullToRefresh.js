import { RefreshControl } from "react-native";
import { useRefresh } from "~/hooks/useRefresh";
import { useTheme } from "~/theme";

/** The `refreshControl` of a screen over the datasets `names`. Android passes the scroll view as a child. */
export default function PullToRefresh({ names, isOnHeader, style, ...props }) {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh(names);
  return (
    <RefreshControl
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      tintColor={isOnHeader ? colors.onHeader : colors.primary}
      refreshing={isRefreshing}
      // On iOS the indicator would otherwise be drawn behind the Hero.
      style={[style, isOnHeader && { zIndex: 1 }]}
      onRefresh={refresh}
      {...props}
    />
  );
}
