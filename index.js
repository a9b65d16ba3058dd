import { registerRootComponent } from 'expo';
import { resolveApiUrl } from '@/api/apiUrl';
import { nativePlatform } from '@/platform/native';
import { App } from './App';

const apiUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, process.env.NODE_ENV === 'production');

registerRootComponent(() => <App platform={nativePlatform} apiUrl={apiUrl} />);
