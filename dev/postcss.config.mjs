import path from "node:path";

// Tailwind searches for class names under `base`, and Expo runs with dev/ as working directory.
export default {
  plugins: {
    "@tailwindcss/postcss": { base: path.resolve("..") },
  },
};
