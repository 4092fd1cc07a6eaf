/** The outdoor signals. Their text is in the catalogue signals.json. */
export const SIGNALS = [
  {
    id: "vma",
    toneSeconds: 7,
    silenceSeconds: 14,
    durationSeconds: 120,
    guideId: "vma",
  },
  {
    id: "airRaid",
    toneSeconds: 2,
    silenceSeconds: 2,
    durationSeconds: 60,
    guideId: "airRaid",
  },
  {
    id: "heightenedAlert",
    toneSeconds: 30,
    silenceSeconds: 15,
    durationSeconds: 300,
    guideId: "heightenedAlert",
  },
  { id: "allClear", toneSeconds: 30, silenceSeconds: 0, durationSeconds: 30 },
];

/** Returns the tones within the first `windowSeconds` of `signal`, as `{ startSeconds, endSeconds }`. */
export function getTones(signal, windowSeconds) {
  const periodSeconds = signal.toneSeconds + signal.silenceSeconds;
  const limitSeconds = Math.min(signal.durationSeconds, windowSeconds);
  const toneCount = Math.ceil(limitSeconds / periodSeconds);
  return Array.from({ length: toneCount }, (_, index) => {
    const startSeconds = index * periodSeconds;
    return {
      startSeconds,
      endSeconds: Math.min(startSeconds + signal.toneSeconds, limitSeconds),
    };
  });
}
