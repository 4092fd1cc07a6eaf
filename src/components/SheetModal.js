import { createContext, useContext } from "react";
import AppModal from "./AppModal";

const IsInModalContext = createContext(false);

/**
 * The native modal of a Sheet. Wrap sheets that replace one another in one SheetModal, which they
 * then share: iOS does not present a modal while another is being dismissed.
 */
export default function SheetModal({ onDismiss, children }) {
  if (useContext(IsInModalContext)) return children;
  return (
    <AppModal transparent animationType="fade" onDismiss={onDismiss}>
      <IsInModalContext value={true}>{children}</IsInModalContext>
    </AppModal>
  );
}
