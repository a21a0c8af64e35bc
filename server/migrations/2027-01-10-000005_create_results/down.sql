DROP TABLE certifications, ballot_exports, final_results, live_results;
