import { useTranslation } from "react-i18next";
import { LEVEL_STYLES } from "~/theme";
import Badge from "./Badge";

/** `level` is "yellow", "orange", "red" or "vma". */
export default function LevelBadge({ level }) {
  const { t } = useTranslation();
  const { fill, text, icon } = LEVEL_STYLES[level];
  return (
    <Badge
      label={t(`common.level.${level}`)}
      icon={icon}
      fill={fill}
      color={text}
    />
  );
}
