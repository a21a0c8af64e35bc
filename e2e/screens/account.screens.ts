import type { Page } from "@playwright/test";

import { defineScreen, expect, getData, LONG_NAME, type Campus } from "../support";
import { moveToLastHour } from "../support/alerts";
import { getButton, turnOnLock } from "../support/steps";

const LONG_TITLE =
  "Referendum on Extending the Opening Hours of the Main Library and All Departmental Reading Rooms";

function openAsStudent(path: string) {
  return async (campus: Campus) => ({ account: await campus.createStudent(), path });
}

function pressRow(name: string) {
  return (page: Page) => page.getByRole("button", { name }).click();
}

async function arrangePasskeys(campus: Campus) {
  const account = await campus.createStudent();
  await campus.runSql(
    `INSERT INTO passkeys (user_id, credential_id, credential, name, created_at, last_used_at)
     VALUES ($1, 'a', '{}', 'iPhone 17 Pro', now() - interval '40 days', now()),
            ($1, 'b', '{}', 'Samsung Galaxy Tab S11 Ultra 5G Enterprise Edition', now(), NULL)`,
    [account.user.id],
  );
  return { account, path: "/account/passkeys" };
}

defineScreen({ name: "profile", arrange: openAsStudent("/profile"), readyText: "Jordan Lee" });

defineScreen({
  name: "profile-long-text",
  arrange: async (campus) => ({
    account: await campus.createOfficer({
      displayName: LONG_NAME,
      email: "maximiliana.wolfeschlegelsteinhausen@student.example.edu",
    }),
    path: "/profile",
    standIns: { biometricKind: null },
  }),
  readyText: LONG_NAME,
});

defineScreen({
  name: "profile-offline",
  arrange: openAsStudent("/profile"),
  navigate: async (page, { phone }) => {
    await expect(page.getByText("Jordan Lee")).toBeVisible();
    await phone.setOffline(true);
  },
  readyText: "Offline",
});

defineScreen({
  name: "profile-theme",
  arrange: openAsStudent("/profile"),
  navigate: pressRow("Dark mode"),
  readyText: "Follows your phone's setting",
});

defineScreen({
  name: "profile-sign-out",
  arrange: openAsStudent("/profile"),
  navigate: pressRow("Sign out"),
  readyText: "Sign out?",
});

defineScreen({
  name: "profile-delete",
  arrange: openAsStudent("/profile"),
  navigate: pressRow("Delete account"),
  readyText: "Delete your account?",
});

defineScreen({
  name: "profile-edit",
  arrange: openAsStudent("/account/edit"),
  readyText: "Residence hall",
  dataRoute: "/me",
});

defineScreen({
  name: "passkeys",
  arrange: arrangePasskeys,
  readyText: "iPhone 17 Pro",
  dataRoute: "/me/passkeys",
});

defineScreen({
  name: "passkeys-empty",
  arrange: openAsStudent("/account/passkeys"),
  readyText: "No passkeys yet",
});

defineScreen({
  name: "secrecy",
  arrange: openAsStudent("/account/secrecy"),
  readyText: "It is sealed",
});

defineScreen({
  name: "notifications",
  arrange: async (campus) => {
    const account = await campus.createStudent();
    await campus.createElection({ title: "Biology Department Council", status: "closed" });
    await campus.runSql("UPDATE alerts SET created_at = created_at - interval '3 days'");
    await getData(account.api.POST("/notifications/read-all"));
    const election = await campus.createElection();
    await campus.postUpdate(election);
    await moveToLastHour(campus, election);
    return { account, path: "/notifications", standIns: { notificationPermission: "denied" } };
  },
  readyText: "1 hour left to vote",
  dataRoute: "/notifications",
});

defineScreen({
  name: "notifications-many",
  arrange: async (campus) => {
    const account = await campus.createOfficer();
    const election = await campus.createElection({ title: LONG_TITLE });
    for (let index = 0; index < 100; index++) {
      await campus.postUpdate(election, "The forum has moved to the Main Hall. ".repeat(8));
    }
    return { account, path: "/notifications", standIns: { notificationPermission: "granted" } };
  },
  readyText: "101 unread",
});

defineScreen({
  name: "notifications-empty",
  arrange: openAsStudent("/notifications"),
  readyText: "No alerts yet",
});

defineScreen({
  name: "notifications-settings",
  arrange: openAsStudent("/account/notifications"),
  readyText: "Turn on alerts",
});

defineScreen({
  name: "lock",
  arrange: openAsStudent("/profile"),
  navigate: async (page, { phone }) => {
    await turnOnLock(page);
    await phone.updateState({ biometricResult: "pending" });
    await page.reload();
  },
  readyText: "Hustings is locked",
});

defineScreen({
  name: "lock-cancelled",
  arrange: openAsStudent("/profile"),
  navigate: async (page, { phone }) => {
    await turnOnLock(page);
    await phone.updateState({ biometricResult: "cancelled" });
    await page.reload();
  },
  readyText: "Hustings wasn't unlocked",
});

defineScreen({
  name: "crash",
  arrange: openAsStudent("/"),
  navigate: async (page) => {
    const headers = { "Access-Control-Allow-Origin": "*" };
    await page.route("**/me/passkeys", (route) =>
      route.fulfill({ headers, json: { items: [null] } }),
    );
    await page.goto("/account/passkeys");
    await expect(getButton(page, "Go to Elections")).toBeVisible();
  },
  readyText: "This screen stopped working",
});

defineScreen({
  name: "not-found",
  arrange: openAsStudent("/no-such-page"),
  readyText: "We couldn't find that",
});
