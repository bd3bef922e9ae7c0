import type { ReactElement } from 'react';

import { controlApi, POLLING_OPTIONS } from './controlApi';

const VISIBLE_CODE_COUNT = 3;

export function CodesSection(): ReactElement {
  const { data: codes } = controlApi.useListCodesQuery(undefined, POLLING_OPTIONS);
  return (
    <section>
      <h2>Sign-in codes</h2>
      <p>No email is sent. Enter any address in the app, and its code appears here.</p>
      {codes?.slice(0, VISIBLE_CODE_COUNT).map(({ email, code }) => (
        <div key={email + code} className="row">
          {email}
          <code>{code}</code>
        </div>
      ))}
    </section>
  );
}
