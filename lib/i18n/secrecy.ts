/** This page must promise no more than the server's design does. */
export const secrecy = {
  title: "How your vote stays secret",
  intro: "Hustings records that you voted, never how.",
  steps: {
    title: "What happens to your ballot",
    sealed: {
      title: "It is sealed",
      text: "When you submit, your name is marked as having voted and your choices are encrypted.",
    },
    shuffled: {
      title: "It is shuffled",
      text: "Before it is counted, your ballot is mixed with others and stored with no name, time or receipt code.",
    },
    counted: {
      title: "It is counted",
      text: "Officers and administrators see the same results as you. Nothing in the app shows them whose ballot is whose.",
    },
  },
  data: {
    title: "What we keep",
    profile: {
      title: "Your profile",
      text: "Your e-mail address, name, student ID, class year, department and hall, to decide where you can vote. Also your passkeys, alerts and signed-in phones.",
    },
    participation: {
      title: "That you voted",
      text: "The election, the time and your receipt code. The code can't be used to look up your choices.",
    },
    draft: {
      title: "An unfinished ballot",
      text: "It stays encrypted on this phone until you submit it, sign out or the election closes.",
    },
    crashes: {
      title: "Crash reports",
      text: "They can name your phone's model and an election, never your choices.",
    },
    deletion: {
      title: "If you delete your account",
      text: "Your profile is erased and your ballots still count. Until an open election closes, it keeps a coded marker so that nobody votes twice. The university's student roster and club lists don't change.",
    },
  },
  limits: {
    title: "The limits",
    unanimous: {
      title: "When everyone agrees",
      text: "If all voters in an election, or in one batch of live results, give the same answer, the result shows how each of them answered.",
    },
    ranking: {
      title: "An unusual ranking",
      text: "Ballots are published without names after the close. If your ranking is one of a kind, you could point it out to someone.",
    },
    server: {
      title: "The people who run the server",
      text: "Someone who holds both the encryption key and the database's history, or who alters the database during an election, could link a ballot to a student.",
    },
  },
};
