import Sheet from "~/components/Sheet";
import MemberRow from "./MemberRow";
import PagedRows from "./PagedRows";

/** Lists the `members` that share a point, or the warnings that overlap. */
export default function MemberListSheet({ title, members, ...rowProps }) {
  return (
    <Sheet
      isFlush
      title={title}
      testID="map-list-sheet"
      onDismiss={rowProps.onDismiss}
    >
      <PagedRows
        values={members}
        renderRow={(member) => <MemberRow member={member} {...rowProps} />}
      />
    </Sheet>
  );
}
