import { getStockholmDate } from "@vardkase/domain/time.js";
import { getDisplayHost, isHttpUrl } from "@vardkase/domain/urls.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "~/components/Button";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { useLinks } from "~/hooks/useLinks";
import { useNow } from "~/hooks/useNow";
import { capitalizeFirst, formatDay, formatDayAndTime } from "~/i18n/format";
import { CARD_RADIUS, useTheme } from "~/theme";

const BAN_APPEARANCE = {
  icon: "fire-off",
  fill: "errorContainer",
  color: "error",
};

// "none" is not green, because it is no permission to light a fire.
const APPEARANCE_BY_STATUS = {
  ban: BAN_APPEARANCE,
  relaxed: BAN_APPEARANCE,
  none: {
    icon: "information-outline",
    fill: "primaryContainer",
    color: "primary",
  },
  unknown: {
    icon: "help-circle-outline",
    fill: "background",
    color: "onSurface",
  },
};

function formatDecision({ authority, startsAt }, now, t) {
  const startDay =
    startsAt && formatDay(getStockholmDate(Date.parse(startsAt)), now, t);
  const start = startDay && t("fire.ban.from", { day: startDay });
  return capitalizeFirst([authority, start].filter(Boolean).join(", "));
}

function SourceText({ children }) {
  if (!children) return null;
  return (
    <Text
      selectable
      variant="note"
      color="onSurface"
      accessibilityLanguage="sv"
    >
      {children}
    </Text>
  );
}

/** `burnBan` is the result of resolveBurnBan. */
export default function BurnBanNotice({ burnBan }) {
  const { status, details, checkedAt, isCurrent } = burnBan;
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { openWebUrl } = useLinks();
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const { icon, fill, color } = APPEARANCE_BY_STATUS[status];
  const isBan = status === "ban" || status === "relaxed";
  const title =
    (isBan && i18n.language === "sv" && details?.statusText) ||
    t(`fire.ban.${status}.title`);
  const decision = isBan && details ? formatDecision(details, now, t) : "";
  const isStatusTextShown = status !== "none" && details?.statusText !== title;

  return (
    <View
      style={[styles.notice, { backgroundColor: colors[fill] }]}
      testID="fire-risk-ban"
    >
      {!hasLargeText && <Icon name={icon} size={22} color={color} />}
      <View style={styles.texts}>
        <Text isHeading variant="cardTitle" weight="bold" color={color}>
          {title}
        </Text>
        {!isBan && (
          <Text variant="note" color="onSurface">
            {t(`fire.ban.${status}.advice`)}
          </Text>
        )}
        {decision !== "" && (
          <Text variant="secondary" color={color}>
            {decision}
          </Text>
        )}
        {isStatusTextShown && <SourceText>{details?.statusText}</SourceText>}
        <SourceText>{details?.description}</SourceText>
        {status !== "unknown" && (
          <Text
            variant="secondary"
            {...(!isCurrent && { weight: "semibold", color: "caution" })}
          >
            {t(isCurrent ? "fire.ban.checked" : "fire.ban.outdated", {
              source: t("common.source.burnBan"),
              time: formatDayAndTime(checkedAt, now, t),
            })}
          </Text>
        )}
        {isHttpUrl(details?.url) && (
          <Button
            accessibilityRole="link"
            palette={{ text: colors[color] }}
            label={getDisplayHost(details.url)}
            trailingIcon="open-in-new"
            style={styles.link}
            onPress={() => openWebUrl(details.url)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: 12,
    padding: 14,
    borderRadius: CARD_RADIUS,
  },
  texts: { flex: 1, gap: 3 },
  // The margins align the label with the text above and absorb the touch target's height.
  link: {
    alignSelf: "flex-start",
    paddingHorizontal: 10,
    marginLeft: -10,
    marginTop: -4,
    marginBottom: -10,
  },
});
