import Screen from "~/components/Screen";

export default function Checklist() {
  return <Screen title="" />;
}
