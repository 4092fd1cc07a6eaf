import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens Item detail for an item. */
export function useOpenItem() {
  const navigation = useNavigation();
  return (item) =>
    navigation.navigate("ItemDetail", { incidentId: item.incidentId });
}
