import Screen from "~/components/Screen";

export default function Signals() {
  return <Screen title="" />;
}
