import type { ChildProcess } from "node:child_process";
import { openAsBlob } from "node:fs";

import { type Account, createIdParams, getData, type Schemas, signIn } from "@/dev/support/api";
import { runSql, setElectionTimes } from "@/dev/support/database";
import type { Inbox } from "@/dev/support/inbox";
import { stopProcess } from "@/dev/support/processes";
import { startServer } from "@/dev/support/server";
import { ADMIN_EMAIL } from "@/dev/support/settings";

import { buildAnswers, buildElection, PROFILE_OPTIONS } from "./builders";

type StudentOptions = Partial<Schemas["ProfileInput"]> & { email?: string };

export type ElectionOptions = Partial<Schemas["ElectionInput"]> & {
  /** The default is "open". */
  status?: Schemas["ElectionStatus"];
  /** The default is `campus.admin`. */
  officer?: Account;
};

const ACTIONS_BY_STATUS = {
  draft: [],
  scheduled: ["publish"],
  open: ["publish", "open"],
  closed: ["publish", "open", "close"],
  certified: ["publish", "open", "close", "certify"],
} as const;

/** One test's own server and database. It starts with profile options and no elections. */
export class Campus {
  /** Has no profile, so it is on no voter roll. To use the app, call `createAdmin`. */
  admin!: Account;
  readonly apiUrl: string;
  private servers: ChildProcess[] = [];
  private studentCount = 0;

  constructor(
    readonly databaseUrl: string,
    readonly inbox: Inbox,
    private readonly port: number,
    private readonly previewUrl: string,
  ) {
    this.apiUrl = `http://127.0.0.1:${port}`;
  }

  async start() {
    await this.startServer();
    this.admin = await signIn(this, ADMIN_EMAIL);
    for (const [kind, values] of Object.entries(PROFILE_OPTIONS)) {
      for (const value of values) {
        const body = { kind: kind as Schemas["OptionKind"], value };
        await getData(this.admin.api.POST("/profile-options", { body }));
      }
    }
  }

  async startServer(port = this.port) {
    const { databaseUrl, inbox, previewUrl } = this;
    this.servers.push(
      await startServer({ databaseUrl, smtpUrl: inbox.smtpUrl, port, corsOrigin: previewUrl }),
    );
  }

  /** Kills every instance, since a graceful shutdown would wait for open connections. */
  async stopServers() {
    await Promise.all(this.servers.splice(0).map((server) => stopProcess(server, "SIGKILL")));
  }

  /** Signs in through the API without saving a profile. */
  signIn(email: string) {
    return signIn(this, email);
  }

  createStudent({ email, ...profile }: StudentOptions = {}) {
    const number = ++this.studentCount;
    return signIn(this, email ?? `student${number}@example.edu`, {
      displayName: "Jordan Lee",
      studentId: `S${100_000 + number}`,
      classYear: 2028,
      department: "Biology",
      residenceHall: "Alder Hall",
      ...profile,
    });
  }

  createStudents(count: number, options: StudentOptions = {}) {
    return Promise.all(Array.from({ length: count }, () => this.createStudent(options)));
  }

  createOfficer(options: StudentOptions = {}) {
    return this.createAccountWithRole("officer", { displayName: "Priya Nair", ...options });
  }

  createAdmin(options: StudentOptions = {}) {
    return this.createAccountWithRole("admin", { displayName: "Morgan Hale", ...options });
  }

  /** Create the students first: those who come after the opening are late registrations. */
  async createElection({ status = "open", officer = this.admin, ...input }: ElectionOptions = {}) {
    let election = await getData(officer.api.POST("/elections", { body: buildElection(input) }));
    for (const action of ACTIONS_BY_STATUS[status]) {
      election = await this.runElectionAction(election, action, officer);
    }
    return election;
  }

  runElectionAction(
    election: { id: string },
    action: "publish" | "open" | "close" | "certify",
    officer = this.admin,
  ) {
    return getData(officer.api.POST(`/elections/{id}/${action}`, createIdParams(election.id)));
  }

  /** Returns the receipt code. See `buildAnswers` for `choiceNames`. */
  async castBallot(voter: Account, election: Schemas["Election"], choiceNames: string[][]) {
    const body = { answers: buildAnswers(election, choiceNames) };
    const request = voter.api.POST("/elections/{id}/ballot", {
      ...createIdParams(election.id),
      body,
    });
    return (await getData(request)).receiptCode;
  }

  postUpdate(
    election: { id: string },
    body = "The candidate debate moves to the Main Hall.",
    officer = this.admin,
  ) {
    const params = createIdParams(election.id);
    return getData(officer.api.POST("/elections/{id}/updates", { ...params, body: { body } }));
  }

  /** Returns the photo's id. */
  async uploadPhoto(filePath: string) {
    const body = new FormData();
    body.append("file", await openAsBlob(filePath));
    const request = this.admin.api.POST("/photos", { body: body as never });
    return (await getData(request)).id;
  }

  setElectionTimes(election: { id: string }, times: { startsAt?: Date; endsAt?: Date }) {
    return setElectionTimes(this.databaseUrl, election.id, times);
  }

  runSql(statement: string, values?: unknown[]) {
    return runSql(this.databaseUrl, statement, values);
  }

  private async createAccountWithRole(role: Schemas["Role"], options: StudentOptions) {
    const account = await this.createStudent(options);
    const params = createIdParams(account.user.id);
    await getData(this.admin.api.PUT("/admin/users/{id}/role", { ...params, body: { role } }));
    return { ...account, user: { ...account.user, role } };
  }
}
