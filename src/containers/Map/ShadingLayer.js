import { FIRE_RISK_INDEXES } from "@vardkase/domain/fireRisk.js";
import { Path } from "react-native-svg";
import { useTheme } from "~/theme";
import { getFireRiskColors } from "~/theme/fireRiskColors";
import { getShadingOpacity } from "~/theme/mapColors";

/** Each index is one path, so that no seam shows between municipalities that share it. */
export default function ShadingLayer({ overlays, formatPath }) {
  const { dark: isDark } = useTheme();
  const { shading, isCloseUp } = overlays;
  if (shading.length === 0) return null;

  return [null, ...FIRE_RISK_INDEXES].map((index) => (
    <Path
      key={index}
      d={formatPath(
        shading
          .filter(({ riskIndex }) => riskIndex === index)
          .map(({ shape }) => shape),
      )}
      fill={getFireRiskColors(index).fill}
      fillOpacity={getShadingOpacity(index, { isDark, isCloseUp })}
      fillRule="evenodd"
    />
  ));
}
