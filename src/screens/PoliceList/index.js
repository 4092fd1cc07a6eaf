import Screen from "~/components/Screen";

export default function PoliceList() {
  return <Screen title="" />;
}
