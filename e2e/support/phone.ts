import type { Page } from "@playwright/test";

import { SECURE_STORAGE_PREFIX, STATE_STORAGE_KEY, type StandInState } from "@/dev/stand-ins/state";
import type { Account } from "@/dev/support/api";
import type { NotificationTap } from "@/services/types";

export interface OpenOptions {
  /** Without an account, the app starts signed out. */
  account?: Account;
  path?: string;
  standIns?: Partial<StandInState>;
}

const BLANK_PATH = "/blank";

/** The stored form of store/session.ts. */
function serializeSession({ token, user }: Account) {
  return JSON.stringify({ state: { session: { token, userId: user.id } }, version: 0 });
}

/** The app on one simulated phone. `page.reload()` restarts the app and keeps its storage. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Starts the app with empty storage. */
  async open({ account, path = "/", standIns = {} }: OpenOptions = {}) {
    const entries = {
      [STATE_STORAGE_KEY]: JSON.stringify(standIns),
      ...(account && { [`${SECURE_STORAGE_PREFIX}session`]: serializeSession(account) }),
    };
    // Storage can be written only from a page of the app's origin.
    await this.page.route(BLANK_PATH, (route) => route.fulfill({ contentType: "text/html" }), {
      times: 1,
    });
    await this.page.goto(BLANK_PATH);
    await this.page.evaluate((values) => {
      localStorage.clear();
      Object.assign(localStorage, values);
    }, entries);
    await this.page.goto(path);
  }

  getState() {
    return this.page.evaluate(() => window.standIns.getState());
  }

  updateState(changes: Partial<StandInState>) {
    return this.page.evaluate((values) => window.standIns.updateState(values), changes);
  }

  tapNotification(tap: NotificationTap) {
    return this.page.evaluate((value) => window.standIns.tapNotification(value), tap);
  }

  runBackgroundTask() {
    return this.page.evaluate(() => window.standIns.runBackgroundTask());
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  /** Drives React Native's `AppState`, which follows the page's visibility in a browser. */
  setAppState(state: "active" | "background") {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      state === "active" ? "visible" : "hidden",
    );
  }

  /** Adds a software authenticator that holds passkeys and approves every prompt. */
  async addAuthenticator() {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("WebAuthn.enable");
    await session.send("WebAuthn.addVirtualAuthenticator", {
      options: {
        protocol: "ctap2",
        transport: "internal",
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
  }
}
