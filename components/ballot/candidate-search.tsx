import { useDeferredValue, useState, type ReactElement } from "react";

import type { Candidate } from "@/api/types";
import { Text } from "@/components/ui/text";
import { Input } from "@/components/ui/text-field";
import { filterCandidates } from "@/lib/ballot";
import { messages } from "@/lib/i18n";

/** Enough rows to fill a phone's screen. */
const INITIAL_ROW_COUNT = 12;

interface CandidateSearchProps {
  candidates: Candidate[];
  isSearchable: boolean;
  renderCandidate: (candidate: Candidate) => ReactElement;
}

/** Lists candidates, under a search box when a question has many. */
export function CandidateSearch({
  candidates,
  isSearchable,
  renderCandidate,
}: Readonly<CandidateSearchProps>): ReactElement {
  const [searchText, setSearchText] = useState("");
  const matches = filterCandidates(candidates, searchText);
  // The page opens with its first screen of rows, and React renders the rest in the background.
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  return (
    <>
      {isSearchable && (
        <Input
          label={messages.ballot.searchCandidates}
          placeholder={messages.ballot.searchCandidates}
          icon="search"
          value={searchText}
          onChangeText={setSearchText}
          autoComplete="off"
          autoCorrect={false}
          clearButtonMode="always"
          enterKeyHint="search"
        />
      )}
      {matches.slice(0, rowLimit).map(renderCandidate)}
      {matches.length === 0 && (
        <Text color="secondary" className="py-6 text-center">
          {messages.common.noMatches}
        </Text>
      )}
    </>
  );
}
