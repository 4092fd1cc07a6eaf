import { createEncodingSelector } from "./compression.js";
import { JSON_CONTENT_TYPE, sendUnavailable } from "./replies.js";

const selectEncoding = createEncodingSelector(["gzip"]);

export function addTopicRoutes(app, { topics }) {
  for (const topic of topics.values()) {
    app.get(`/v1/topics/${topic.name}`, async (request, reply) => {
      if (!topic.hasData) return sendUnavailable(reply, topic.dataset);

      reply.type(JSON_CONTENT_TYPE).header("vary", "accept-encoding");
      if (selectEncoding(request) === "identity") {
        return topic.getSnapshot();
      }
      reply.header("content-encoding", "gzip");
      return topic.getGzipSnapshot();
    });
  }
}
