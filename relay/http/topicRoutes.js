import { selectEncoding } from "./compression.js";
import { JSON_CONTENT_TYPE, sendUnavailable } from "./replies.js";

export function addTopicRoutes(app, { topics }) {
  for (const topic of topics.values()) {
    app.get(`/v1/topics/${topic.name}`, async (request, reply) => {
      if (!topic.hasData) return sendUnavailable(reply, topic.dataset);

      reply.type(JSON_CONTENT_TYPE).header("vary", "accept-encoding");
      if (selectEncoding(request, ["gzip"]) === "identity") {
        return topic.getSnapshot();
      }
      reply.header("content-encoding", "gzip");
      return topic.getGzipSnapshot();
    });
  }
}
