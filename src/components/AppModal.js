import { Modal } from "react-native";
import { useReducedMotion } from "~/hooks/useReducedMotion";

const ORIENTATIONS = ["portrait", "landscape"];

/**
 * An edge-to-edge native modal, shown while it is mounted. The system moves the
 * screen reader's focus in and back, and Android's back button calls `onDismiss`.
 */
export default function AppModal({ animationType, onDismiss, ...props }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      animationType={isMotionReduced ? "none" : animationType}
      onRequestClose={onDismiss}
      {...props}
    />
  );
}
