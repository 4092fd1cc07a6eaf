import { useImperativeHandle } from "react";
import { View } from "react-native";

/** The methods of the mounted MapView. */
export const mapViewMethods = {
  getCamera: jest.fn(),
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
};

export const PROVIDER_GOOGLE = "google";
export const Marker = (props) => <View testID="google-marker" {...props} />;
export const Polygon = (props) => <View testID="google-polygon" {...props} />;
export const Polyline = (props) => <View testID="google-polyline" {...props} />;

/** Stands in for react-native-maps: each component is a view that keeps its props. */
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapViewMethods);
  return <View {...props} />;
}
