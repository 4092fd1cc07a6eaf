import Screen from "~/components/Screen";

export default function Prepare() {
  return <Screen title="" />;
}
