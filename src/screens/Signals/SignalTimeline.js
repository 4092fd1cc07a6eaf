import { View } from "react-native";
import Text from "~/components/Text";
import { getTones } from "~/preparedness/signals";
import { createThemedStyles } from "~/theme";

// Every signal is drawn on the same scale, so that the patterns can be compared.
const WINDOW_SECONDS = 90;
const AXIS_SECONDS = [0, WINDOW_SECONDS / 2, WINDOW_SECONDS];

const toPercent = (seconds) => `${(seconds / WINDOW_SECONDS) * 100}%`;

/** Draws each tone at the start of `signal` as a block. Screen readers get the pattern from the caption instead. */
export default function SignalTimeline({ signal }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.track}>
        <View style={styles.silence} />
        {getTones(signal, WINDOW_SECONDS).map(
          ({ startSeconds, endSeconds }) => (
            <View
              key={startSeconds}
              style={[
                styles.tone,
                {
                  left: toPercent(startSeconds),
                  width: toPercent(endSeconds - startSeconds),
                },
              ]}
            />
          ),
        )}
      </View>
      <View style={styles.axis}>
        {AXIS_SECONDS.map((seconds) => (
          <Text key={seconds} variant="secondary">
            {seconds} s
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: {
    gap: 6,
    marginTop: 6,
    paddingHorizontal: 12,
    paddingTop: 12,
    paddingBottom: 8,
    borderRadius: 12,
    backgroundColor: colors.primaryContainer,
  },
  track: { height: 28, justifyContent: "center" },
  silence: { height: 1, backgroundColor: colors.outline },
  tone: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: 4,
    backgroundColor: colors.primary,
  },
  axis: { flexDirection: "row", justifyContent: "space-between" },
}));
