import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

function getCellOffset(element) {
  const { position, top } = StyleSheet.flatten(element.props.style) ?? {};
  return position === "absolute" ? top : getCellOffset(element.parent);
}

/** Returns the rows with `testId` from top to bottom. FlashList recycles cells, so the tree's order differs. */
export function getAllInListOrder(testId) {
  return screen
    .getAllByTestId(testId)
    .sort((first, second) => getCellOffset(first) - getCellOffset(second));
}
