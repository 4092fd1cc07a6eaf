export default function PoliceCard() {
  return null;
}
