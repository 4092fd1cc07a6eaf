import { useTranslation } from "react-i18next";
import RowCard from "~/components/RowCard";
import SectionTitle from "~/components/SectionTitle";
import { useAppStore } from "~/hooks/useAppStore";
import SegmentedRow from "./SegmentedRow";

const CHOICES = [
  {
    name: "theme",
    icon: "theme-light-dark",
    values: ["system", "light", "dark"],
  },
  { name: "language", icon: "translate", values: ["system", "sv", "en"] },
];

export default function AppearanceSection() {
  const { t } = useTranslation();
  const settings = useAppStore("settings", (state) => state);

  return (
    <>
      <SectionTitle>{t("settings.appearance")}</SectionTitle>
      <RowCard>
        {CHOICES.map(({ name, icon, values }) => (
          <SegmentedRow
            key={name}
            icon={icon}
            title={t(`settings.${name}.title`)}
            description={t(`settings.${name}.text`)}
            options={values.map((value) => ({
              value,
              label: t(`settings.${name}.${value}`),
            }))}
            value={settings[name]}
            onChange={(value) => settings.update({ [name]: value })}
          />
        ))}
      </RowCard>
    </>
  );
}
