// The API stamps everything with the present, so these statements move dates into the past. They
// are the seed's only SQL.

import { escapeLiteral } from "pg";

import { runSql } from "../support/database";
import { CAMPUS_TIME_ZONE } from "../support/settings";

const HOUR_MS = 3_600_000;
const OPENING_HOUR = 9;
const CLOSING_HOUR = 17;

const HOUR_FORMAT = new Intl.DateTimeFormat("en-US", {
  hour: "numeric",
  hourCycle: "h23",
  timeZone: CAMPUS_TIME_ZONE,
});

function getCampusTime(daysFromToday: number, hour: number): Date {
  const hourStart = (Math.floor(Date.now() / HOUR_MS) + daysFromToday * 24) * HOUR_MS;
  return new Date(hourStart + (hour - Number(HOUR_FORMAT.format(hourStart))) * HOUR_MS);
}

export function getOpeningTime(daysFromToday: number): Date {
  return getCampusTime(daysFromToday, OPENING_HOUR);
}

export function getClosingTime(daysFromToday: number): Date {
  return getCampusTime(daysFromToday, CLOSING_HOUR);
}

/** Spreads ballots over the daytime minutes from $2 to $3. The exponent makes the first the busiest. */
const MOVE_PARTICIPATIONS_SQL = `
  UPDATE participations
  SET voted_at = minutes[
    1 + floor((abs(hashtext(receipt_code) % 1000) / 1000.0) ^ 1.4 * cardinality(minutes))
  ]
  FROM (
    SELECT array_agg(minute ORDER BY minute) AS minutes
    FROM generate_series($2::timestamptz, $3::timestamptz - interval '1 minute', '1 minute') AS minute
    WHERE extract(hour FROM minute AT TIME ZONE $4) BETWEEN 8 AND 22
  ) AS daytime
  WHERE election_id = $1`;

/** Moves the opening to $2, and posts an update every five hours from then. */
const MOVE_OPENING_SQL = `
  WITH moved_election AS (
    UPDATE elections SET starts_at = $2, opened_at = $2 WHERE id = $1
  ), moved_updates AS (
    UPDATE election_updates u
    SET posted_at = $2::timestamptz + interval '5 hours' * (
      SELECT count(*) FROM election_updates WHERE election_id = $1 AND posted_at <= u.posted_at
    )
    WHERE election_id = $1
    RETURNING id, posted_at
  )
  UPDATE alerts
  SET created_at = coalesce((SELECT posted_at FROM moved_updates m WHERE alert_key LIKE '%' || m.id), $2)
  WHERE election_id = $1 AND kind IN ('newElection', 'update')`;

const MOVE_CLOSE_SQL = `
  WITH moved_election AS (
    UPDATE elections SET ends_at = $2, counted_at = $2 WHERE id = $1
  )
  UPDATE alerts SET created_at = $2 WHERE election_id = $1 AND created_at > $2`;

/** One transaction, so the trigger is never seen disabled. Several statements take no parameters. */
function buildMoveCertificationSql(electionId: string): string {
  return `
    ALTER TABLE certifications DISABLE TRIGGER certifications_are_immutable;
    UPDATE certifications SET certified_at = ends_at + interval '17 hours'
    FROM elections WHERE id = election_id AND id = ${escapeLiteral(electionId)};
    ALTER TABLE certifications ENABLE TRIGGER certifications_are_immutable`;
}

export async function backdateVoting(
  databaseUrl: string,
  electionId: string,
  start: Date,
  end: Date,
): Promise<void> {
  await runSql(databaseUrl, MOVE_OPENING_SQL, [electionId, start]);
  await runSql(databaseUrl, MOVE_PARTICIPATIONS_SQL, [electionId, start, end, CAMPUS_TIME_ZONE]);
}

export async function backdateClose(
  databaseUrl: string,
  electionId: string,
  end: Date,
): Promise<void> {
  await runSql(databaseUrl, MOVE_CLOSE_SQL, [electionId, end]);
  await runSql(databaseUrl, buildMoveCertificationSql(electionId));
}
