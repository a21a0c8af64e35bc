export const account = {
  classOf: (year: number): string => `Class of ${year}`,
  roles: { officer: "Election officer", admin: "Administrator" },
  editProfile: "Edit profile",
  profileSaved: "Profile saved",
  security: "Security",
  preferences: "Preferences",

  darkMode: "Dark mode",
  themes: { system: "System", light: "Light", dark: "Dark" },
  systemThemeHint: "Follows your phone's setting",

  lock: {
    label: "Biometric lock",
    unavailable: "Set up face or fingerprint unlock on this phone to use this.",
    enablePrompt: "Turn on the biometric lock",
    enableFailed: "We couldn't confirm it's you, so the lock is still off.",
    title: "Hustings is locked",
    message: "Use your face or fingerprint to continue.",
    unlockPrompt: "Unlock Hustings",
    signInInstead: "Sign in another way",
    stayedLocked: "Hustings wasn't unlocked. Sign in again to continue.",
  },

  passkeys: {
    title: "Passkeys",
    intro: "Sign in with your face, fingerprint or screen lock. No code to wait for.",
    listTitle: "Your passkeys",
    emptyTitle: "No passkeys yet",
    emptyMessage: "Add one to skip the e-mailed code next time.",
    unsupported: "This phone can't create passkeys. You can still sign in with an e-mailed code.",
    add: "Add a passkey",
    added: "Passkey added",
    addFailed: "Your phone couldn't add a passkey. It may already hold one for this account.",
    defaultName: "Passkey",
    addedOn: (date: string): string => `Added ${date}`,
    lastUsedOn: (date: string): string => `Last used ${date}`,
    neverUsed: "Not used yet",
    removeNamed: (name: string): string => `Remove ${name}`,
    removeTitle: "Remove this passkey?",
    removeMessage: (name: string): string =>
      `"${name}" will no longer sign you in. You can always sign in with an e-mailed code.`,
    remove: "Remove passkey",
    removed: "Passkey removed",
    signIn: "Sign in with a passkey",
    signInFailed: "We couldn't use a passkey on this phone. Sign in with an e-mailed code.",
  },

  signOut: {
    label: "Sign out",
    title: "Sign out?",
    message: "Alerts stop on this phone, and any ballot you haven't submitted is erased.",
  },

  deletion: {
    label: "Delete account",
    title: "Delete your account?",
    message:
      "This erases your profile, passkeys, alerts and voting history, and can't be undone. " +
      "Ballots you have cast still count, and a new account can't vote in those elections again.",
    confirm: "Delete my account",
    done: "Your account was deleted",
  },

  crash: {
    title: "Something went wrong",
    message: "This screen stopped working. Any ballot you started is still saved on this phone.",
  },
};
