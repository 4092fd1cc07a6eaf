import { Path } from "react-native-svg";
import { HAS_OFFICIAL_BORDERS } from "~/map/land";

/** The land, and above `children` (shading and areas) the lines. `paths` is from createBasePaths. */
export default function BaseLayer({ paths, colors, children }) {
  return (
    <>
      <Path d={paths.abroad} fill={colors.abroad} fillRule="evenodd" />
      <Path d={paths.land} fill={colors.land} fillRule="evenodd" />
      {children}
      {HAS_OFFICIAL_BORDERS && (
        <Path
          d={paths.land}
          fill="none"
          stroke={colors.municipalityLine}
          strokeWidth={0.6}
          strokeLinejoin="round"
        />
      )}
      <Path
        d={paths.countyLines}
        fill="none"
        stroke={colors.countyLine}
        strokeWidth={1}
        strokeLinejoin="round"
        strokeDasharray={HAS_OFFICIAL_BORDERS ? undefined : [2, 4]}
      />
      <Path
        d={paths.outline}
        fill="none"
        stroke={colors.outline}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
      <Path d={paths.grid} fill="none" stroke={colors.gridLine} />
    </>
  );
}
