import { defineScreen } from "../support";
import { getButton, requestSignInCode } from "../support/steps";

defineScreen({ name: "sign-in", readyText: "Use your @" });

defineScreen({
  name: "sign-in-rejected",
  navigate: (page) => requestSignInCode(page, "jlee@example.com"),
  readyText: "Use your university e-mail address.",
});

defineScreen({
  name: "sign-in-code",
  async navigate(page) {
    await requestSignInCode(page, "maximiliana.featherstonehaugh@example.edu");
    await page.getByLabel("6-digit code").fill("481");
  },
  readyText: "Check your e-mail",
});

defineScreen({
  name: "profile-setup",
  arrange: async (campus) => ({ account: await campus.signIn("jlee@example.edu") }),
  readyText: "Residence hall",
});

defineScreen({
  name: "profile-setup-invalid",
  arrange: async (campus) => ({ account: await campus.signIn("jlee@example.edu") }),
  async navigate(page) {
    await getButton(page, "Save and continue").click();
    await page.getByRole("button", { name: "Class year" }).click();
  },
  readyText: "Enter your name.",
});
