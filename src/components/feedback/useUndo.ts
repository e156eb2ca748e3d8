import { useEffect, useState } from 'react';
import { useRunAction } from './useRunAction';

const UNDO_TIMEOUT_MS = 5000;

export interface UndoOffer {
  message: string;
  revert(): unknown;
}

export interface Undo {
  offer: UndoOffer | null;
  /** Replaces the current offer. */
  offerUndo(offer: UndoOffer): void;
  acceptOffer(): Promise<void>;
}

export function useUndo(): Undo {
  const runAction = useRunAction();
  const [offer, setOffer] = useState<UndoOffer | null>(null);

  useEffect(() => {
    if (!offer) {
      return undefined;
    }
    const timer = setTimeout(() => setOffer(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [offer]);

  async function acceptOffer(): Promise<void> {
    setOffer(null);
    if (offer && !(await runAction(offer.revert))) {
      // A copy restarts the timeout, so that the user can retry.
      setOffer(newerOffer => newerOffer ?? { ...offer });
    }
  }

  return { offer, offerUndo: setOffer, acceptOffer };
}
