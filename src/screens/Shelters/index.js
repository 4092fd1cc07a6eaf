import Screen from "~/components/Screen";

export default function Shelters() {
  return <Screen title="" />;
}
