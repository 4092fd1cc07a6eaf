import { getItemText } from "@vardkase/domain/feedItem.js";
import { useTranslation } from "react-i18next";
import ListRow from "~/components/ListRow";
import ShelterFacts from "~/containers/ShelterFacts";
import { useOpenItem } from "~/hooks/useOpenItem";
import { formatArea } from "~/i18n/format";
import { formatShelterAddress } from "~/i18n/formatShelter";
import { getItemIcon } from "~/lib/itemPresentation";
import { isFeedItem } from "~/map/pointSets";
import ItemFacts from "./ItemFacts";
import { formatMemberDistance } from "./formatMemberDistance";

/** A FeedItem or a Shelter in one of the map's lists. */
export default function MemberRow({
  member,
  position,
  onSelectShelter,
  onDismiss,
}) {
  const { t, i18n } = useTranslation();
  const openItem = useOpenItem();

  if (!isFeedItem(member)) {
    return (
      <ListRow
        icon="shield-home"
        title={formatShelterAddress(member, t)}
        testID="map-list-row"
        onPress={() => onSelectShelter(member)}
      >
        <ShelterFacts
          shelter={member}
          prefix={formatMemberDistance(member, position, t)}
        />
      </ListRow>
    );
  }

  return (
    <ListRow
      icon={getItemIcon(member)}
      title={getItemText(member, i18n.language).title}
      // The police's title already names the area.
      description={member.source !== "police" && formatArea(member, t)}
      accessibilityHint={t("common.openDetailHint")}
      testID="map-list-row"
      onPress={() => {
        onDismiss();
        openItem(member);
      }}
    >
      <ItemFacts item={member} position={position} />
    </ListRow>
  );
}
