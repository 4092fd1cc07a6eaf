import { getItemText } from "@vardkase/domain/feedItem.js";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import IconTile from "~/components/IconTile";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import ShelterDetails from "~/containers/ShelterDetails";
import { useHasLargeText } from "~/hooks/useHasLargeText";
import { useOpenItem } from "~/hooks/useOpenItem";
import { formatArea, joinFacts } from "~/i18n/format";
import { formatShelterAddress, formatShelterFacts } from "~/i18n/formatShelter";
import { getItemIcon } from "~/lib/itemPresentation";
import { isFeedItem } from "~/map/pointSets";
import ItemFacts from "./ItemFacts";
import { formatMemberDistance } from "./formatMemberDistance";

function PinSheet({ icon, ...props }) {
  const hasLargeText = useHasLargeText();
  return (
    <Sheet
      hasClearBackdrop
      leading={!hasLargeText && <IconTile name={icon} />}
      testID="map-pin-sheet"
      {...props}
    />
  );
}

function ItemSheet({ item, position, onDismiss }) {
  const { t, i18n } = useTranslation();
  const openItem = useOpenItem();
  const { title, body } = getItemText(item, i18n.language);
  // A VMA's instructions come before any further tap.
  const hasBody = item.kind === "vma" && body !== "";

  return (
    <PinSheet
      icon={getItemIcon(item)}
      title={title}
      subtitle={formatArea(item, t)}
      onDismiss={onDismiss}
    >
      {hasBody && <Text>{body}</Text>}
      <ItemFacts item={item} position={position} />
      <Button
        label={t("map.showDetails")}
        onPress={() => {
          onDismiss();
          openItem(item);
        }}
      />
    </PinSheet>
  );
}

function ShelterSheet({ shelter, position, onDismiss }) {
  const { t } = useTranslation();
  return (
    <PinSheet
      icon="shield-home"
      title={formatShelterAddress(shelter, t)}
      subtitle={joinFacts([
        formatShelterFacts(shelter, t, { hasMunicipality: true }),
        formatMemberDistance(shelter, position, t),
      ])}
      onDismiss={onDismiss}
    >
      <ShelterDetails shelter={shelter} />
    </PinSheet>
  );
}

/** The sheet of one FeedItem, which leads to Item detail, or of one Shelter, which leads to Directions. */
export default function MemberSheet({ member, ...props }) {
  return isFeedItem(member) ? (
    <ItemSheet item={member} {...props} />
  ) : (
    <ShelterSheet shelter={member} {...props} />
  );
}
