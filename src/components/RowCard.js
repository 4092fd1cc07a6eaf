import { Children, Fragment } from "react";
import Card from "./Card";
import Divider from "./Divider";

/** A flush card with a divider between its children. */
export default function RowCard({ children, ...props }) {
  return (
    <Card isFlush {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
