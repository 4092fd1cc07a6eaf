import { useNavigation } from "@react-navigation/native";

/** Returns the actions that open the Map tab on a shelter or on a municipality's shelters. */
export function useMapLinks() {
  const navigation = useNavigation();
  const openMap = (focus) => navigation.navigate("Map", { focus });
  return {
    showShelter: ({ id, lat, lon }) => openMap({ shelterId: id, lat, lon }),
    showMunicipality: (municipalityCode) =>
      openMap({ layer: "shelters", municipalityCode }),
  };
}
