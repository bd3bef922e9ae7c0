import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmContext, type Confirm, type ConfirmOptions } from '../../hooks/useConfirm';
import { Dialog } from './Dialog';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

interface DialogProviderProps {
  /** Keeps an open dialog unanswered and off the screen. */
  isHidden?: boolean;
  children: ReactNode;
}

export function DialogProvider({ isHidden, children }: DialogProviderProps): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest>();

  const confirm = useCallback<Confirm>(
    options =>
      new Promise(resolve => {
        setRequest(replacedRequest => {
          replacedRequest?.resolve(false);
          return { options, resolve };
        });
      }),
    [],
  );

  function handleAnswer(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && !isHidden && <Dialog {...request.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
