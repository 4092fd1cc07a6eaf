export function createNotificationRuntime({ services, datasets }) {
  return {
    start() {
      const unsubscribe = services.push.onMessage((message) => {
        if (message.type === "snapshot") datasets.applySnapshot(message);
      });
      services.push.subscribe(["vma", "weather"]);
      return unsubscribe;
    },
  };
}
