import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { Preview } from "./preview/Preview";

const DEFAULT_API_PORT = "3000";

// End-to-end tests set the port per page, so that one preview can serve several API servers.
const apiPort = localStorage.getItem("api-port") ?? DEFAULT_API_PORT;

function DevApp(): ReactElement {
  return <Preview apiUrl={`http://${location.hostname}:${apiPort}`} />;
}

registerRootComponent(DevApp);
