import type { Href } from "expo-router";

import { useElectionEditor } from "@/hooks/use-election-editor";
import { insertItem } from "@/lib/array";
import {
  createCandidateValues,
  getInsertionIndex,
  type CandidateValues,
} from "@/lib/election-form";

interface CandidateList {
  setCandidates: (candidates: CandidateValues[]) => void;
  /** Adds a blank candidate and returns its index. */
  addCandidate: () => number;
  getCandidateHref: (index: number) => Href;
}

export function useCandidateList(questionIndex: number): CandidateList {
  const { electionId, form } = useElectionEditor();
  const path = `questions.${questionIndex}.candidates` as const;

  function setCandidates(candidates: CandidateValues[]): void {
    // Errors are stored by index, so they would stay behind when a candidate moves.
    form.clearErrors(path);
    form.setValue(path, candidates);
  }

  return {
    setCandidates,
    addCandidate: () => {
      const candidates = form.getValues(path);
      const index = getInsertionIndex(candidates);
      setCandidates(insertItem(candidates, index, createCandidateValues("person")));
      return index;
    },
    getCandidateHref: (index) =>
      `/manage/elections/${electionId}/edit/questions/${questionIndex}/candidates/${index}`,
  };
}
