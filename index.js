import { registerRootComponent } from "expo";
import createApp from "~/app/createApp";
import { createRuntime } from "~/app/createRuntime";
import { createPlatformServices } from "~/platform";

// The runtime starts at module scope because a background task runs without a screen.
const runtime = createRuntime(createPlatformServices());
runtime.start();

registerRootComponent(createApp(runtime));
