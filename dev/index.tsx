import "@expo/metro-runtime";

import { registerApp } from "@/register-app";

import { createStandInServices } from "./stand-ins";

registerApp(createStandInServices());
