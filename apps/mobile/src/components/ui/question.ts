import { create } from 'zustand';

type Question = {
  title: string;
  /** What will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type Asking = {
  open?: Question & { answer: (yes: boolean) => void };
  /** Mounted hosts, innermost last: iOS shows a modal only from inside the topmost one. */
  hosts: string[];
};

export const useAsking = create<Asking>(() => ({ hosts: [] }));

/** Asks in a dialog, and resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useAsking.setState({ open: undefined });
      resolve(yes);
    };
    useAsking.setState({ open: { ...question, answer } });
  });
}
