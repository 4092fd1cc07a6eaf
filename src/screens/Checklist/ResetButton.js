import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";

/** Calls `onReset` after a confirmation. Renders nothing while the list `title` has no ticks. */
export default function ResetButton({ title, doneCount, onReset }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (doneCount === 0) return null;

  const closeSheet = () => setIsConfirming(false);

  function confirmReset() {
    closeSheet();
    onReset();
  }

  return (
    <>
      <Button
        mode="text"
        icon="restore"
        label={t("prepare.reset.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet title={t("prepare.reset.title")} onDismiss={closeSheet}>
          <Text>{t("prepare.reset.text", { title, count: doneCount })}</Text>
          <Button label={t("prepare.reset.confirm")} onPress={confirmReset} />
          <Button
            mode="tonal"
            label={t("prepare.reset.cancel")}
            onPress={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
