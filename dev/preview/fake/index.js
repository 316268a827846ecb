// The entry point of the browser preview on the fake backend.
import {createRoot} from 'react-dom/client';
import {createBrowserAdapters} from '../../adapters/createBrowserAdapters';
import {createFakeKeychain} from '../../adapters/createFakeKeychain';
import {createMemoryStorage} from '../../adapters/createMemoryStorage';
import {createFakeBackend} from '../../fakeBackend/createFakeBackend';
import {createFakeNetwork} from '../../fakeBackend/createFakeNetwork';
import {seedWorkplace} from '../../fakeBackend/seedWorkplace';
import {rootTag, runPreview} from '../runPreview';
import {DevPanel} from './DevPanel';

// Requests never leave the page.
const API_URL = 'https://fake.invalid';

const browserAdapters = createBrowserAdapters();
const network = createFakeNetwork();
const panelElement = document.body.insertBefore(
  document.createElement('aside'),
  rootTag,
);
const panelRoot = createRoot(panelElement);
let realServerRoutes = [];

const {fetch, switches, database} = createFakeBackend({
  onWrite(routeName) {
    network.announceWrite(routeName);
    renderPanel();
  },
  onRealServerRequired(routeName) {
    setRealServerRoutes([...new Set([routeName, ...realServerRoutes])]);
  },
});
const organization = seedWorkplace(
  database,
  browserAdapters.locale.getTimeZone(),
);

function setRealServerRoutes(routeNames) {
  realServerRoutes = routeNames;
  renderPanel();
}

function changeSwitches(changes) {
  Object.assign(switches, changes);
  if ('isOffline' in changes) {
    network.setOnline(!changes.isOffline);
  }
  renderPanel();
}

function createRegistrationCode() {
  database.createPendingDevice(organization);
  renderPanel();
}

function renderPanel() {
  panelRoot.render(
    <DevPanel
      organization={organization}
      switches={switches}
      realServerRoutes={realServerRoutes}
      onChangeSwitches={changeSwitches}
      onCreateCode={createRegistrationCode}
      onDismissRoutes={() => setRealServerRoutes([])}
    />,
  );
}

renderPanel();
// A stored token would outlive the backend's rows, so storage is in memory too.
runPreview(
  {
    ...browserAdapters,
    ...network.adapters,
    fetch,
    storage: createMemoryStorage(),
    keychain: createFakeKeychain(createMemoryStorage()),
  },
  API_URL,
);
