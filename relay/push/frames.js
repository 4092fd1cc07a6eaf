import { Sender } from "ws";

const TEXT_OPCODE = 1;

const frameByBody = new WeakMap();

/**
 * Returns the WebSocket text frame for the Buffer `body`. A server's frames are the same for every
 * client, so a broadcast encodes one and writes it to each TCP socket. That cannot interleave with
 * the frames of ws, which writes at once as long as compression is off.
 */
export function getTextFrame(body) {
  if (!frameByBody.has(body)) {
    const parts = Sender.frame(body, { opcode: TEXT_OPCODE, fin: true });
    frameByBody.set(body, Buffer.concat(parts));
  }
  return frameByBody.get(body);
}
