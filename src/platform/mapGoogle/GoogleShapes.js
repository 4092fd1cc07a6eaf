import { getLevelRank } from "@vardkase/domain/levels.js";
import { memo } from "react";
import { Polygon, Polyline } from "react-native-maps";
import { getFireRiskColors } from "~/theme/fireRiskColors";
import {
  getAreaStyle,
  getShadingOpacity,
  withOpacity,
} from "~/theme/mapColors";

// Roads and names on the base map must show through the shading.
const SHADING_OPACITY_RATIO = 0.65;

// A shape is never tappable: on iOS its press has no coordinate. The screen hit-tests the map's press.
const GoogleShape = memo(function GoogleShape({
  shape,
  fill,
  stroke,
  strokeWidth,
  zIndex,
}) {
  const [coordinates, ...holes] = shape.rings.map((ring) =>
    ring.map(([longitude, latitude]) => ({ latitude, longitude })),
  );
  const props = { coordinates, strokeColor: stroke, strokeWidth, zIndex };
  return shape.isLine ? (
    <Polyline {...props} tappable={false} />
  ) : (
    <Polygon {...props} tappable={false} holes={holes} fillColor={fill} />
  );
});

function getShadingStyle(riskIndex, conditions) {
  const opacity =
    SHADING_OPACITY_RATIO * getShadingOpacity(riskIndex, conditions);
  const fill = withOpacity(getFireRiskColors(riskIndex).fill, opacity);
  return { fill, stroke: fill, strokeWidth: 0 };
}

export default function GoogleShapes({ overlays, isDark }) {
  const { shading, areas, isCloseUp } = overlays;
  return (
    <>
      {shading.map(({ shape, riskIndex }) => (
        <GoogleShape
          key={shape.key}
          shape={shape}
          zIndex={0}
          {...getShadingStyle(riskIndex, { isDark, isCloseUp })}
        />
      ))}
      {areas.flatMap(({ item: { level }, shapes, isApproximate }) =>
        shapes.map((shape) => (
          <GoogleShape
            key={shape.key}
            shape={shape}
            zIndex={1 + getLevelRank(level)}
            {...getAreaStyle(
              { level, isLine: shape.isLine, isApproximate },
              overlays,
              isDark,
            )}
          />
        )),
      )}
    </>
  );
}
