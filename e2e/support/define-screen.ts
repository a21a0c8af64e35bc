import type { Page, Route } from "@playwright/test";

import type { paths } from "@/api/schema";
import { messages } from "@/lib/i18n";

import type { Campus } from "./campus";
import { captureVariants } from "./capture";
import { expect, test } from "./fixtures";
import type { OpenOptions, Phone } from "./phone";
import { getVisibleText } from "./steps";

interface Screen<Arranged extends OpenOptions> {
  /** The start of each file name, such as "election-detail" or "elections-empty". */
  name: string;
  /** Creates the data, and returns the account and path to open the app with. */
  arrange?: (campus: Campus) => Promise<Arranged>;
  /** Steps from `path` to the screen, for one that has no address of its own. */
  navigate?: (page: Page, context: Arranged & { campus: Campus; phone: Phone }) => Promise<void>;
  /** Text that is visible once the screen has loaded. */
  readyText: string | RegExp;
  /**
   * The request that loads the screen. With it, the loading, error and offline states are captured
   * too, so `navigate` must not depend on its response.
   */
  dataRoute?: keyof paths;
}

function getSkeletons(page: Page) {
  return page.getByRole("progressbar", { name: messages.common.loading });
}

function failWithServerError(route: Route) {
  return route.fulfill({
    status: 500,
    headers: { "Access-Control-Allow-Origin": "*" },
    json: { code: "internal", message: messages.common.unknownError },
  });
}

/** Declares a screen for `npm run screenshots`. */
export function defineScreen<Arranged extends OpenOptions>(screen: Screen<Arranged>) {
  test(screen.name, async ({ campus, createPhone, run }) => {
    const arranged = ((await screen.arrange?.(campus)) ?? {}) as Arranged;

    async function openScreen(interceptRequest?: (route: Route) => unknown) {
      const phone = await createPhone();
      if (interceptRequest) {
        const pattern = new RegExp(`^${screen.dataRoute?.replace(/{\w+}/g, "[^/]+")}$`);
        await phone.page.route(
          (url) => url.port === String(run.bundledApiPort) && pattern.test(url.pathname),
          interceptRequest,
        );
      }
      await phone.open(arranged);
      await screen.navigate?.(phone.page, { ...arranged, campus, phone });
      return phone;
    }

    async function openLoadedScreen() {
      const phone = await openScreen();
      await expect(getVisibleText(phone.page, screen.readyText)).toBeVisible();
      await expect(getSkeletons(phone.page)).toHaveCount(0);
      return phone;
    }

    async function captureState({ page }: Phone, name: string) {
      await captureVariants(page, name);
      await page.close();
    }

    await captureState(await openLoadedScreen(), screen.name);
    if (!screen.dataRoute || process.env.LOADED_ONLY) {
      return;
    }

    // A request that is never answered stays pending.
    const loadingPhone = await openScreen(() => {});
    await expect(getSkeletons(loadingPhone.page).first()).toBeVisible();
    await captureState(loadingPhone, `${screen.name}-loading`);

    const errorPhone = await openScreen(failWithServerError);
    await expect(getVisibleText(errorPhone.page, messages.common.tryAgain)).toBeVisible();
    await captureState(errorPhone, `${screen.name}-error`);

    const offlinePhone = await openLoadedScreen();
    await offlinePhone.setOffline(true);
    await expect(getVisibleText(offlinePhone.page, /offline/i)).toBeVisible();
    await captureState(offlinePhone, `${screen.name}-offline`);
  });
}
