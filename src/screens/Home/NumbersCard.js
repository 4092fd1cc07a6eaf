import Card from "~/components/Card";
import NumbersRow from "~/containers/NumbersRow";

export default function NumbersCard() {
  return (
    <Card isFlush>
      <NumbersRow />
    </Card>
  );
}
