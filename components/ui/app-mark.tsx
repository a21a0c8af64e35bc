import { Image } from "expo-image";
import type { ReactElement } from "react";

const APP_MARK_IMAGE = require("@/assets/app-mark.png");
const SIZE = 88;

export function AppMark(): ReactElement {
  return (
    <Image source={APP_MARK_IMAGE} accessibilityLabel="" style={{ width: SIZE, height: SIZE }} />
  );
}
