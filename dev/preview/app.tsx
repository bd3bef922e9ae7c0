// First, because the socket client reads the WebSocket global when it loads.
import './offlineTransports';

import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import { runBackgroundTask } from '../../src/runBackgroundTask';
import { createPreviewServices } from '../standIns/createPreviewServices';

// The bottom sheet's input calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// As on a phone, pressing a control leaves the input focused. A blur would hide the input's counter
// and move the control away before the press ends.
document.addEventListener('mousedown', event => {
  if ((event.target as Element).closest('button, [role=radio], [role=switch], [role=checkbox]')) {
    event.preventDefault();
  }
});

const services = createPreviewServices({
  apiUrl: `${location.origin}/api`,
  socketUrl: location.origin,
});
services.backgroundFetch.registerTask(() => runBackgroundTask(services));

// As on a phone, fonts are present before the first layout.
await Promise.all(Array.from(document.fonts, font => font.load()));
createRoot(document.getElementById('root')!).render(<App services={services} />);
