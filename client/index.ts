import { registerRootComponent } from "expo";
import { createElement } from "react";
import { AppRoot } from "./src/composition/AppRoot";
import { createAppServices } from "./src/composition/createAppServices";
import { createDeviceServices, readDeviceConfig } from "./src/composition/createDeviceServices";

// Created while the module loads: a headless start delivers location fixes without rendering a component.
const services = createAppServices(createDeviceServices(readDeviceConfig()));

registerRootComponent(() => createElement(AppRoot, { services }));
