import { createRoot } from 'react-dom/client';
import { resolveApiUrl } from '@/api/apiUrl';
import { App } from '../App';
import { browserPlatform } from './platform';
import './preview.css';
import { TestLogins } from './TestLogins';

const apiUrl = resolveApiUrl(import.meta.env.EXPO_PUBLIC_API_URL, false);
const showsTestLogins = !new URLSearchParams(location.search).has('hideTestLogins');

createRoot(document.getElementById('root')!).render(
  <App platform={browserPlatform} apiUrl={apiUrl}>
    {showsTestLogins && <TestLogins />}
  </App>,
);
