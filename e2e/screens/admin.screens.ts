import type { Page } from "@playwright/test";

import { type Campus, defineScreen } from "../support";
import { confirmAction, getTextbox, pickFile, pressRow } from "../support/manage-steps";

const NAMES = ["Ada Obi", "Ben Cho", "Cy Day", "Dara Iqbal", "Eli Novak"];

function buildRoster(firstIndex: number, count: number, hall = "Alder Hall") {
  const rows = Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    const name = NAMES[index % NAMES.length];
    const rowHall = index % 50 === 0 ? hall : "Alder Hall";
    return `s${index}@student.example.edu,A${10_000 + index},${name},2028,Biology,${rowHall}`;
  });
  return ["Email,Student ID,Name,Class year,Department,Hall", ...rows].join("\n");
}

function pickRoster(page: Page, text: string) {
  return pickFile(page, "Choose a file", { name: "Spring roster.csv", text });
}

async function importRoster(page: Page) {
  await pickRoster(page, buildRoster(0, 120));
  await confirmAction(page, "Import roster", "Import now");
  await page.reload();
}

function arrangeAdmin(path: string) {
  return async (campus: Campus) => {
    await campus.createOfficer({ email: "pnair@student.example.edu" });
    await campus.createOfficer({
      email: "maximiliana.wolfeschlegelsteinhausen@student.example.edu",
      displayName: "Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh",
    });
    return { account: await campus.createAdmin({ email: "mhale@example.edu" }), path };
  };
}

defineScreen({ name: "admin", arrange: arrangeAdmin("/admin"), readyText: "E-mail domains" });

defineScreen({
  name: "admin-roles",
  arrange: arrangeAdmin("/admin/roles"),
  readyText: "Priya Nair",
  dataRoute: "/admin/users",
});

defineScreen({
  name: "admin-roles-empty",
  arrange: arrangeAdmin("/admin/roles"),
  navigate: (page) => getTextbox(page, "Search by e-mail").fill("nobody"),
  readyText: "Nobody found",
});

defineScreen({
  name: "admin-role-sheet",
  arrange: arrangeAdmin("/admin/roles"),
  navigate: (page) => pressRow(page, "Priya Nair"),
  readyText: "Change role",
});

defineScreen({
  name: "admin-domains",
  arrange: arrangeAdmin("/admin/domains"),
  readyText: "student.example.edu",
  dataRoute: "/admin/domains",
});

defineScreen({
  name: "admin-activity",
  arrange: arrangeAdmin("/admin/activity"),
  readyText: "Role changed",
  dataRoute: "/admin/audit-events",
});

defineScreen({
  name: "admin-roster-empty",
  arrange: arrangeAdmin("/admin/roster"),
  readyText: "No roster yet",
  dataRoute: "/admin/roster",
});

defineScreen({
  name: "admin-roster",
  arrange: arrangeAdmin("/admin/roster"),
  navigate: importRoster,
  readyText: "120 students",
});

defineScreen({
  name: "admin-roster-preview",
  arrange: arrangeAdmin("/admin/roster"),
  navigate: async (page) => {
    await importRoster(page);
    await pickRoster(page, buildRoster(2, 300, "Birch Hall"));
  },
  readyText: "Nothing is saved yet.",
});

defineScreen({
  name: "admin-roster-refused",
  arrange: arrangeAdmin("/admin/roster"),
  navigate: (page) =>
    pickRoster(page, `${buildRoster(0, 5)}\nnew@example.edu,A10001\nnot an address,A20000`),
  readyText: "What to fix",
});

defineScreen({
  name: "admin-roster-student",
  arrange: arrangeAdmin("/admin/roster"),
  navigate: async (page) => {
    await importRoster(page);
    await pressRow(page, "Add one student");
  },
  readyText: "Add to roster",
});
