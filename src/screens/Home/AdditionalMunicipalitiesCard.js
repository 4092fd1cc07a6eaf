export default function AdditionalMunicipalitiesCard() {
  return null;
}
