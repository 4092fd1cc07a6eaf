import Svg, { G, Path } from "react-native-svg";
import { useTheme } from "~/theme";

/** The beacon, for use on the header colour. */
export default function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64" fill="none">
      <Path
        fill={colors.flame}
        d="M32.5 6c.8 6.5 9.5 10.8 9.5 20.5a10 10 0 0 1-20 0c0-3.8 1.8-6.6 4-8.8.4 2.4 1.4 3.8 2.8 4.6C28.2 16 29.5 10.5 32.5 6z"
      />
      <G stroke={colors.onHeader} strokeWidth={3.6} strokeLinecap="round">
        <Path d="M23 42h18M27.5 42 21 58M36.5 42 43 58M24.5 51h15" />
        <Path d="M15.5 16.5a19 19 0 0 0 0 19M48.5 16.5a19 19 0 0 1 0 19" />
        <Path
          strokeOpacity={0.55}
          d="M8 11.5a28 28 0 0 0 0 29M56 11.5a28 28 0 0 1 0 29"
        />
      </G>
    </Svg>
  );
}
