import Screen from "~/components/Screen";

export default function About() {
  return <Screen title="" />;
}
