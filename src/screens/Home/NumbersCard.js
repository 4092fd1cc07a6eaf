export default function NumbersCard() {
  return null;
}
