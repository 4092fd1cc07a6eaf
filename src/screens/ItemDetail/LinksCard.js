import { getDisplayHost, isHttpUrl } from "@vardkase/domain/urls.js";
import RowCard from "~/components/RowCard";
import LinkRow from "~/containers/LinkRow";

export default function LinksCard({ links }) {
  const webLinks = links.filter(({ url }) => isHttpUrl(url));
  if (webLinks.length === 0) return null;

  return (
    <RowCard>
      {webLinks.map(({ text, url }) => (
        <LinkRow
          key={`${text} ${url}`}
          title={text || getDisplayHost(url)}
          url={url}
        />
      ))}
    </RowCard>
  );
}
