import { G, Text as SvgText } from "react-native-svg";
import { LABEL_FONT_SIZE } from "~/map/labels";
import { FONT_FAMILIES } from "~/theme";

const BASELINE_OFFSET = 0.35 * LABEL_FONT_SIZE;

export default function LabelLayer({ labels, colors }) {
  const texts = labels.map(({ text, x, y }, index) => (
    <SvgText
      key={index}
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor="middle"
      fontFamily={FONT_FAMILIES.semibold}
      fontSize={LABEL_FONT_SIZE}
    >
      {text}
    </SvgText>
  ));

  return (
    <>
      <G
        stroke={colors.labelHalo}
        strokeWidth={3}
        strokeLinejoin="round"
        opacity={0.85}
        fill="none"
      >
        {texts}
      </G>
      <G fill={colors.label}>{texts}</G>
    </>
  );
}
