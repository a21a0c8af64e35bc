DROP TABLE election_updates, candidates, questions, election_members, election_officers, elections, photos;
