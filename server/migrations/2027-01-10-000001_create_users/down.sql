DROP TABLE roster, sessions, users, profile_options, allowed_domains;
