import { useTranslation } from "react-i18next";
import Card from "~/components/Card";
import ListRow from "~/components/ListRow";
import { formatArea, formatMunicipalities } from "~/i18n/format";

export default function AreaCard({ item }) {
  const { t } = useTranslation();
  const area = formatArea(item, t);
  const municipalities = formatMunicipalities(item, t);
  if (area === "") return null;

  return (
    <Card isFlush>
      <ListRow
        title={area}
        description={municipalities !== area && municipalities}
      />
    </Card>
  );
}
