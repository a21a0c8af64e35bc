import "./global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { runBackgroundRefresh } from "@/api/background-refresh";
import { ServicesContext } from "@/services/context";
import { setServices } from "@/services/registry";
import type { Services } from "@/services/types";

export function registerApp(services: Services): void {
  setServices(services);
  services.backgroundTask.define(runBackgroundRefresh);
  const routes = require.context("./app");

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
