// @generated automatically by Diesel CLI.

diesel::table! {
    alerts (id) {
        id -> Uuid,
        alert_key -> Text,
        kind -> Text,
        election_id -> Uuid,
        title -> Text,
        body -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    allowed_domains (domain) {
        domain -> Text,
    }
}

diesel::table! {
    audit_events (id) {
        id -> Uuid,
        action -> Text,
        actor_id -> Nullable<Uuid>,
        subject_id -> Nullable<Uuid>,
        election_id -> Nullable<Uuid>,
        detail -> Nullable<Text>,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    ballot_exports (question_id) {
        question_id -> Uuid,
        blt -> Text,
    }
}

diesel::table! {
    ballot_key (id) {
        id -> Bool,
        fingerprint -> Bytea,
    }
}

diesel::table! {
    ballots (id) {
        id -> Uuid,
        election_id -> Uuid,
        choices -> Array<Uuid>,
    }
}

diesel::table! {
    candidates (id) {
        id -> Uuid,
        question_id -> Uuid,
        position -> Int4,
        name -> Text,
        statement -> Text,
        kind -> Text,
        photo_id -> Nullable<Uuid>,
    }
}

diesel::table! {
    certifications (election_id) {
        election_id -> Uuid,
        certified_by -> Uuid,
        certified_at -> Timestamptz,
        participation_count -> Int4,
        ballot_count -> Int4,
        digest -> Text,
    }
}

diesel::table! {
    device_tokens (token) {
        token -> Text,
        user_id -> Uuid,
        platform -> Text,
        updated_at -> Timestamptz,
    }
}

diesel::table! {
    election_members (election_id, email) {
        election_id -> Uuid,
        email -> Text,
    }
}

diesel::table! {
    election_officers (election_id, user_id) {
        election_id -> Uuid,
        user_id -> Uuid,
    }
}

diesel::table! {
    election_updates (id) {
        id -> Uuid,
        election_id -> Uuid,
        body -> Text,
        posted_at -> Timestamptz,
    }
}

diesel::table! {
    elections (id) {
        id -> Uuid,
        title -> Text,
        election_type -> Text,
        description -> Text,
        rules -> Text,
        starts_at -> Timestamptz,
        ends_at -> Timestamptz,
        status -> Text,
        results_visibility -> Text,
        class_years -> Array<Int4>,
        departments -> Array<Text>,
        halls -> Array<Text>,
        has_member_list -> Bool,
        pass_numerator -> Nullable<Int4>,
        pass_denominator -> Nullable<Int4>,
        minimum_turnout_percent -> Nullable<Int4>,
        question_count -> Int4,
        eligible_count -> Int4,
        order_salt -> Nullable<Uuid>,
        opened_at -> Nullable<Timestamptz>,
        counted_at -> Nullable<Timestamptz>,
        version -> Int4,
        created_by -> Uuid,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
    }
}

diesel::table! {
    email_codes (email, purpose) {
        email -> Text,
        purpose -> Text,
        code_hash -> Nullable<Bytea>,
        code_expires_at -> Nullable<Timestamptz>,
        pending_code_hash -> Nullable<Bytea>,
        pending_code_expires_at -> Nullable<Timestamptz>,
        code_failure_count -> Int4,
        requested_at -> Nullable<Timestamptz>,
        failure_count -> Int4,
        failed_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    final_results (election_id) {
        election_id -> Uuid,
        ballot_count -> Int4,
        questions -> Jsonb,
        lot_seed -> Nullable<Text>,
        turnout_breakdown -> Jsonb,
        csv -> Text,
    }
}

diesel::table! {
    former_option_values (kind, lowercase_value) {
        kind -> Text,
        lowercase_value -> Text,
        option_id -> Uuid,
    }
}

diesel::table! {
    live_results (election_id) {
        election_id -> Uuid,
        revision -> Uuid,
        ballot_count -> Int4,
        questions -> Jsonb,
    }
}

diesel::table! {
    notifications (user_id, alert_id) {
        user_id -> Uuid,
        alert_id -> Uuid,
        read_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    participations (election_id, user_id) {
        election_id -> Uuid,
        user_id -> Uuid,
        receipt_code -> Text,
        voted_at -> Timestamptz,
        successor_id -> Nullable<Uuid>,
    }
}

diesel::table! {
    passkey_challenges (id) {
        id -> Uuid,
        user_id -> Nullable<Uuid>,
        ceremony -> Jsonb,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    passkeys (id) {
        id -> Uuid,
        user_id -> Uuid,
        credential_id -> Bytea,
        credential -> Jsonb,
        name -> Text,
        created_at -> Timestamptz,
        last_used_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    pending_ballots (election_id, id) {
        election_id -> Uuid,
        id -> Int8,
        ciphertext -> Bytea,
    }
}

diesel::table! {
    photos (id) {
        id -> Uuid,
        jpeg -> Bytea,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    profile_options (id) {
        id -> Uuid,
        kind -> Text,
        value -> Text,
        is_archived -> Bool,
    }
}

diesel::table! {
    questions (id) {
        id -> Uuid,
        election_id -> Uuid,
        position -> Int4,
        prompt -> Text,
        method -> Text,
        max_selections -> Int4,
        seats -> Int4,
    }
}

diesel::table! {
    roster (id) {
        id -> Bool,
        fields -> Array<Text>,
        imported_at -> Timestamptz,
    }
}

diesel::table! {
    sessions (id) {
        id -> Uuid,
        user_id -> Uuid,
        created_at -> Timestamptz,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    turnout_shards (election_id, shard) {
        election_id -> Uuid,
        shard -> Int4,
        ballot_count -> Int4,
        late_registration_count -> Int4,
    }
}

diesel::table! {
    users (id) {
        id -> Uuid,
        email -> Nullable<Text>,
        display_name -> Nullable<Text>,
        student_id -> Nullable<Text>,
        class_year -> Nullable<Int4>,
        department -> Nullable<Text>,
        residence_hall -> Nullable<Text>,
        role -> Text,
        roster_fields -> Array<Text>,
        is_listed -> Bool,
        muted_kinds -> Array<Text>,
        email_verified_at -> Nullable<Timestamptz>,
        profile_completed_at -> Nullable<Timestamptz>,
        created_at -> Timestamptz,
        deleted_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    voter_keys (election_id, user_id, voter_key) {
        election_id -> Uuid,
        voter_key -> Bytea,
        user_id -> Uuid,
        kind -> Text,
    }
}

diesel::table! {
    voter_roll (election_id, user_id) {
        election_id -> Uuid,
        user_id -> Uuid,
        voter_id -> Uuid,
        is_eligible -> Bool,
        class_year -> Nullable<Int4>,
        department -> Nullable<Text>,
        residence_hall -> Nullable<Text>,
        own_is_eligible -> Nullable<Bool>,
    }
}

diesel::joinable!(alerts -> elections (election_id));
diesel::joinable!(ballot_exports -> questions (question_id));
diesel::joinable!(ballots -> elections (election_id));
diesel::joinable!(candidates -> photos (photo_id));
diesel::joinable!(candidates -> questions (question_id));
diesel::joinable!(certifications -> final_results (election_id));
diesel::joinable!(certifications -> users (certified_by));
diesel::joinable!(device_tokens -> users (user_id));
diesel::joinable!(election_members -> elections (election_id));
diesel::joinable!(election_officers -> elections (election_id));
diesel::joinable!(election_officers -> users (user_id));
diesel::joinable!(election_updates -> elections (election_id));
diesel::joinable!(elections -> users (created_by));
diesel::joinable!(final_results -> elections (election_id));
diesel::joinable!(former_option_values -> profile_options (option_id));
diesel::joinable!(live_results -> elections (election_id));
diesel::joinable!(passkey_challenges -> users (user_id));
diesel::joinable!(passkeys -> users (user_id));
diesel::joinable!(questions -> elections (election_id));
diesel::joinable!(sessions -> users (user_id));
diesel::joinable!(turnout_shards -> elections (election_id));
diesel::joinable!(voter_roll -> elections (election_id));

diesel::allow_tables_to_appear_in_same_query!(
    alerts,
    allowed_domains,
    audit_events,
    ballot_exports,
    ballot_key,
    ballots,
    candidates,
    certifications,
    device_tokens,
    election_members,
    election_officers,
    election_updates,
    elections,
    email_codes,
    final_results,
    former_option_values,
    live_results,
    notifications,
    participations,
    passkey_challenges,
    passkeys,
    pending_ballots,
    photos,
    profile_options,
    questions,
    roster,
    sessions,
    turnout_shards,
    users,
    voter_keys,
    voter_roll,
);
