import { useTranslation } from "react-i18next";
import Text from "~/components/Text";
import { joinFacts } from "~/i18n/format";
import { formatShelterFacts } from "~/i18n/formatShelter";

/** The line under a shelter's address: `prefix`, capacity, municipality and the restriction label. */
export default function ShelterFacts({ shelter, prefix, hasMunicipality }) {
  const { t } = useTranslation();
  return (
    <Text variant="secondary">
      {joinFacts([prefix, formatShelterFacts(shelter, t, { hasMunicipality })])}
      {shelter.isRestricted && (
        <>
          {" · "}
          <Text variant="secondary" weight="bold" color="caution">
            {t("shelters.restricted")}
          </Text>
        </>
      )}
    </Text>
  );
}
