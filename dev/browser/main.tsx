import { createRoot } from 'react-dom/client';
import { createHttpApi } from '../../app/src/api/httpApi';
import { App } from '../../app/src/App';
import { browserDevice } from './browserDevice';

const api = createHttpApi({
  device: browserDevice,
  defaultServerUrl: `${location.origin}/api`,
  allowsHttp: true,
});

createRoot(document.getElementById('root')!).render(<App api={api} device={browserDevice} />);
