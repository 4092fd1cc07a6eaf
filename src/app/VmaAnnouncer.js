import { getItemText } from "@vardkase/domain/feedItem.js";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useActiveMunicipality } from "~/hooks/useActiveMunicipality";
import { useWarningStatus } from "~/hooks/useWarningStatus";

/** Has the screen reader speak each VMA for the active municipality once, on any screen. */
export default function VmaAnnouncer() {
  const { i18n } = useTranslation();
  const { vmas } = useWarningStatus(useActiveMunicipality()?.code ?? null);
  const announcedIds = useRef(new Set());

  useEffect(() => {
    for (const item of vmas.filter(({ id }) => !announcedIds.current.has(id))) {
      announcedIds.current.add(item.id);
      const { title, body } = getItemText(item, i18n.language);
      AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    }
  }, [vmas, i18n]);

  return null;
}
