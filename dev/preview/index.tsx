import { createRoot } from 'react-dom/client';

import { Panel } from './panel/Panel';

createRoot(document.getElementById('panel')!).render(<Panel />);
