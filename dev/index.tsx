import "@expo/metro-runtime";
import "./preview-font.css";

import { registerApp } from "@/register-app";

import { createStandInServices } from "./stand-ins";

registerApp(createStandInServices());
