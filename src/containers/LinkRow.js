import { getDisplayHost } from "@vardkase/domain/urls.js";
import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import { useLinks } from "~/hooks/useLinks";

/** A ListRow that opens a web page and, by default, names its host. */
export default function LinkRow({ url, ...props }) {
  const { openWebUrl } = useLinks();
  return (
    <ListRow
      accessibilityRole="link"
      description={getDisplayHost(url)}
      trailing={<Icon name="open-in-new" size={20} />}
      onPress={() => openWebUrl(url)}
      {...props}
    />
  );
}
