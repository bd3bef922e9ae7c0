import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmContext, type Confirm, type ConfirmOptions } from '../hooks/useConfirm';
import { Dialog } from './Dialog';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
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
      {request && <Dialog {...request.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
