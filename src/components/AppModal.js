import { useEffect } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "~/hooks/useReducedMotion";
import { useRuntime } from "~/hooks/useRuntime";
import MessageSnackbar from "./MessageSnackbar";

const ORIENTATIONS = ["portrait", "landscape"];

/**
 * An edge-to-edge native modal, shown while it is mounted. The system moves the
 * screen reader's focus in and back, and Android's back button calls `onDismiss`.
 */
export default function AppModal({
  animationType,
  onDismiss,
  children,
  ...props
}) {
  const { stores } = useRuntime();
  const isMotionReduced = useReducedMotion();

  // On iOS the modal would otherwise cover the item that a notification or a link opens.
  useEffect(
    () =>
      stores.navigation.subscribe(({ pendingIncidentId }) => {
        if (pendingIncidentId !== null) onDismiss();
      }),
    [stores, onDismiss],
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      animationType={isMotionReduced ? "none" : animationType}
      onRequestClose={onDismiss}
      {...props}
    >
      {children}
      <MessageSnackbar />
    </Modal>
  );
}
