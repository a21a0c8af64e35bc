// Prints the CSS that Tailwind generates for the app. Tailwind cannot load inside Jest's sandbox.
import { readFile } from "node:fs/promises";

import tailwind from "@tailwindcss/postcss";
import postcss from "postcss";

const source = await readFile("global.css", "utf8");
const { css } = await postcss([tailwind()]).process(source, { from: "global.css" });
process.stdout.write(css);
