/**
 * Makes a download of the dataset `name` deliver half of its body and then continue with
 * `readRest()`, which stands for the stream's `read`: it may stall, reject or end the body.
 */
export function replaceSecondHalf(services, name, readRest) {
  services.fetch = async (url, options) => {
    const response = await services.relay.fetch(url, options);
    if (!url.endsWith(`/${name}`) || response.status !== 200) return response;
    const bytes = new TextEncoder().encode(await response.text());
    const chunks = [bytes.slice(0, Math.ceil(bytes.length / 2))];
    const read = async () =>
      chunks.length > 0 ? { done: false, value: chunks.pop() } : readRest();
    return { ...response, body: { getReader: () => ({ read }) } };
  };
}
