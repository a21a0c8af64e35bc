import { account } from "./account";
import { admin } from "./admin";
import { ballot } from "./ballot";
import { common } from "./common";
import { dashboard } from "./dashboard";
import { device } from "./device";
import { editor } from "./editor";
import { election } from "./election";
import { manage } from "./manage";
import { notifications } from "./notifications";
import { profileForm } from "./profile-form";
import { results } from "./results";
import { secrecy } from "./secrecy";
import { signIn } from "./sign-in";
import { turnout } from "./turnout";

/** Every text that the app shows. A message with values is a function, so its use is type-checked. */
export const messages = {
  account,
  admin,
  ballot,
  common,
  dashboard,
  device,
  editor,
  election,
  manage,
  notifications,
  profileForm,
  results,
  secrecy,
  signIn,
  turnout,
};
