import { FlashList } from "@shopify/flash-list";
import { useBottomPadding } from "~/hooks/useBottomPadding";
import { SCREEN_PADDING } from "~/theme";

// By default FlashList anchors the scroll position to a visible row, which would hide a new first row.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** The virtualised column of cards on a screen. It takes FlashList's props. */
export default function CardList(props) {
  const paddingBottom = useBottomPadding();

  return (
    <FlashList
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom,
      }}
      {...props}
    />
  );
}
