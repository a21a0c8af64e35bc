import { formatNumber } from "@/lib/format";

export const notifications = {
  unreadCount: (count: number): string => `${formatNumber(count)} unread`,
  allRead: "You're all caught up",
  subtitle: "Openings, deadlines and results",
  unread: "Unread",
  today: "Today",
  earlier: "Earlier",
  markAllRead: "Mark all as read",
  emptyTitle: "No alerts yet",
  emptyMessage: "You'll hear from us when an election opens, is about to close or has results.",

  deniedTitle: "Alerts are off on this phone",
  deniedMessage: "Turn them on so you don't miss a deadline.",
  openSettings: "Open Settings",
  offerTitle: "Don't miss a vote",
  offerMessage: "Get an alert when voting opens, before it closes and when results are in.",
  turnOn: "Turn on alerts",

  settingsTitle: "Notification settings",
  kindsTitle: "Alert me about",
  kindsFootnote: "An alert that you turn off is not sent to your phone or your Notifications tab.",
  kindDescriptions: {
    newElection: "When voting opens for you",
    deadline: "24 hours and 1 hour before the close, if you haven't voted",
    update: "When an officer posts news",
    results: "When the results are in",
  },
  deliveryNote: "While Hustings is closed, updates and results can take a while to reach you.",
};
