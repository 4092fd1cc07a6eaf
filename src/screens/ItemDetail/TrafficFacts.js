export default function TrafficFacts() {
  return null;
}
