import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import { useTheme } from "~/theme";

/** A decorative icon. `color` is a theme colour's name or a colour value. */
export default function Icon({ name, size = 24, color = "primary", style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
