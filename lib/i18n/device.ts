export const device = {
  /** Android lists these in the app's notification settings. */
  channelNames: {
    newElection: "New elections",
    deadline: "Voting deadlines",
    update: "Election updates",
    results: "Results",
  },
};
