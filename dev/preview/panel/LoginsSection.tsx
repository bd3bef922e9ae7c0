import type { ReactElement } from 'react';

import type { Tokens } from '../../../src/services/api/generated';
import { browserKeystore, browserStorage } from '../../standIns/browserStorage';
import { controlApi, POLLING_OPTIONS } from './controlApi';

async function restartApp(tokens: Tokens): Promise<void> {
  // Detaching the frame stops the app, which could otherwise store the previous user's data again.
  const frame = document.querySelector('iframe')!;
  frame.remove();
  const keys = await browserStorage.getAllKeys();
  await Promise.all(keys.map(key => browserStorage.removeItem(key)));
  await browserKeystore.setSecret('tokens', JSON.stringify(tokens));
  document.body.prepend(frame);
}

export function LoginsSection(): ReactElement {
  const logins = controlApi.useListLoginsQuery(undefined, POLLING_OPTIONS);
  const [createTokens, tokenRequest] = controlApi.useCreateTokensMutation();

  async function signIn(email: string): Promise<void> {
    const { data: tokens } = await createTokens({ email });
    if (tokens) {
      await restartApp(tokens);
    }
  }

  return (
    <section>
      <h2>Test logins</h2>
      <p>{logins.error ? 'Waiting for the development server…' : 'One click signs in.'}</p>
      <div className="logins">
        {logins.data?.map(({ email, displayName }) => (
          <button key={email} title={email} onClick={() => signIn(email)}>
            {displayName}
          </button>
        ))}
      </div>
      {tokenRequest.isError && <p role="alert">Sign-in failed. The server's log has the cause.</p>}
    </section>
  );
}
