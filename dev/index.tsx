import "@expo/metro-runtime";
import "./preview.css";

import { registerApp } from "@/register-app";

import { createStandInServices } from "./stand-ins";

registerApp(createStandInServices());
