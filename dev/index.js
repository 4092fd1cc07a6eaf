// The dev entry: the real app and relay client in a browser, with stand-ins for the phone.
import { registerRootComponent } from "expo";
import createApp from "~/app/createApp";
import { createRuntime } from "~/app/createRuntime";
import DevFrame from "./browser/DevFrame";
import { createBrowserServices } from "./browser/createBrowserServices";
import { readOptions } from "./browser/readOptions";

const options = readOptions();
const services = createBrowserServices(options);
const runtime = createRuntime(services);
const App = createApp(runtime);
runtime.start();

// The browser console and the whole-stack tests operate the stand-ins through this.
window.vardkase = runtime;

registerRootComponent(function DevApp() {
  return (
    <DevFrame options={options}>
      <App />
    </DevFrame>
  );
});
