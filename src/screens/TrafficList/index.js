import Screen from "~/components/Screen";

export default function TrafficList() {
  return <Screen title="" />;
}
