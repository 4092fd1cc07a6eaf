export default function TrafficTile() {
  return null;
}
