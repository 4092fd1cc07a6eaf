import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler } from "react-native";

/** Makes Android's back button call `onBack` while the screen has focus. Null keeps the default action. */
export function useBackButton(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (onBack === null) return undefined;
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );
}
