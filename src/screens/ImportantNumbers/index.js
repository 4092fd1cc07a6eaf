import Screen from "~/components/Screen";

export default function ImportantNumbers() {
  return <Screen title="" />;
}
