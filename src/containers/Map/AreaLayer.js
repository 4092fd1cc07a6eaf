import { Path } from "react-native-svg";
import { useTheme } from "~/theme";
import { getAreaStyle } from "~/theme/mapColors";

export default function AreaLayer({ overlays, formatPath }) {
  const { dark: isDark } = useTheme();

  return overlays.areas.flatMap(({ item, shapes, isApproximate }) =>
    [false, true].map((isLine) => {
      const path = formatPath(
        shapes.filter((shape) => shape.isLine === isLine),
      );
      return (
        path !== "" && (
          <Path
            key={`${item.id}:${isLine}`}
            d={path}
            fillRule="evenodd"
            strokeLinecap="round"
            strokeLinejoin="round"
            {...getAreaStyle(
              { level: item.level, isLine, isApproximate },
              overlays,
              isDark,
            )}
          />
        )
      );
    }),
  );
}
