import { useState } from "react";

export interface Sheet<Subject> {
  /** Null until the first `open`. */
  subject: Subject | null;
  isOpen: boolean;
  /** As the `key` of a form in the sheet, this resets the form each time the sheet opens. */
  openCount: number;
  open: (subject: Subject) => void;
  close: () => void;
}

/** The state of a sheet that is about one item, such as the row to remove. */
export function useSheet<Subject>(): Sheet<Subject> {
  const [state, setState] = useState({
    subject: null as Subject | null,
    isOpen: false,
    openCount: 0,
  });
  return {
    ...state,
    open: (subject) =>
      setState(({ openCount }) => ({ subject, isOpen: true, openCount: openCount + 1 })),
    close: () => setState((current) => ({ ...current, isOpen: false })),
  };
}
