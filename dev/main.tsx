import { createRoot } from 'react-dom/client';
import { resolveApiUrl } from '@/api/apiUrl';
import { App } from '../App';
import { browserPlatform } from './platform';
import { emulatePinchWithWheelOn } from './platform/emulatePinchWithWheel';
import './preview.css';
import { TestLogins } from './TestLogins';

const apiUrl = resolveApiUrl(import.meta.env.EXPO_PUBLIC_API_URL, false);
const showsTestLogins = !new URLSearchParams(location.search).has('hideTestLogins');

emulatePinchWithWheelOn('[role=img][aria-label=Drawing]');

createRoot(document.getElementById('root')!).render(
  <App platform={browserPlatform} apiUrl={apiUrl}>
    {showsTestLogins && <TestLogins />}
  </App>,
);
