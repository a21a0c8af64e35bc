import type { ReactElement } from "react";

import { Gradient } from "./gradient";
import { Icon } from "./icon";

export function AppMark(): ReactElement {
  return (
    <Gradient className="h-22 w-22 items-center justify-center rounded-[24px]">
      <Icon name="checkbox" size={52} color="onColor" />
    </Gradient>
  );
}
