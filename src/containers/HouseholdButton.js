import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { usePreparedness } from "~/hooks/usePreparedness";
import { formatHousehold } from "~/preparedness/format";
import { TOUCH_TARGET } from "~/theme";
import HouseholdSheet from "./HouseholdSheet";

/** Names the household on a Hero, and opens the sheet that edits it. */
export default function HouseholdButton() {
  const { t } = useTranslation();
  const { household } = usePreparedness();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <TouchableRipple
        accessibilityRole="button"
        accessibilityHint={t("prepare.household.edit")}
        borderless
        style={styles.button}
        testID="household-button"
        onPress={() => setIsEditing(true)}
      >
        <View style={styles.content}>
          <Text variant="label" color="onHeader" style={styles.label}>
            {formatHousehold(household, t)}
          </Text>
          <Icon name="pencil-outline" size={18} color="onHeader" />
        </View>
      </TouchableRipple>
      {isEditing && <HouseholdSheet onDismiss={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
  },
  content: { flexDirection: "row", alignItems: "center", gap: 8 },
  label: { flexShrink: 1 },
});
