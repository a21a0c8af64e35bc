DROP TABLE roster, sessions, users, former_option_values, profile_options, allowed_domains;
